// An extra for the report page, which also submits without it. It runs in old in-app browsers.

interface Answer {
  next?: string;
  error?: { message: string; fields?: Record<string, string> };
}

const STALLED_AFTER_MS = 15_000;

const byId = <Element extends HTMLElement>(id: string): Element =>
  document.getElementById(id) as Element;

const picker = byId<HTMLInputElement>('photos');
const form = picker.form as HTMLFormElement;
const addButton = picker.parentElement as HTMLElement;
const sendButton = byId<HTMLButtonElement>('send');
const sendLabel = sendButton.textContent;
const refusal = byId('refusal');
const setting = (name: string): string => form.dataset[name] ?? '';
const maxPhotos = Number(setting('maxPhotos'));

const photos: Promise<Blob>[] = [];

// Older browsers draw a photo without its rotation. They send it whole, and the server shrinks it.
const drawsUpright = 'CSS' in window && CSS.supports('image-orientation', 'from-image');

function compress(
  image: HTMLImageElement,
  pixels: number,
  done: (blob: Blob | null) => void
): void {
  const scale = Math.min(1, pixels / Math.max(image.naturalWidth, image.naturalHeight));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.naturalWidth * scale));
  canvas.height = Math.max(1, Math.round(image.naturalHeight * scale));
  const context = canvas.getContext('2d');
  if (!context) return done(null);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const next = (blob: Blob | null): void =>
    blob && blob.size > Number(setting('maxBytes'))
      ? compress(image, pixels * 0.8, done)
      : done(blob);
  canvas.toBlob(next, 'image/jpeg', 0.8);
}

function addPhoto(file: File): void {
  const slot = document.createElement('div');
  const image = slot.appendChild(new Image());
  const remove = slot.appendChild(document.createElement('button'));
  const photo = new Promise<Blob>((resolve) => {
    image.onerror = () => {
      image.replaceWith(file.name);
      resolve(file);
    };
    image.onload = () => {
      if (!drawsUpright) resolve(file);
      else compress(image, Number(setting('maxPixels')), (blob) => resolve(blob ?? file));
    };
  });
  slot.className = 'photo';
  image.alt = '';
  image.src = URL.createObjectURL(file);
  remove.type = 'button';
  remove.textContent = '×';
  remove.setAttribute('aria-label', setting('remove'));
  remove.onclick = () => {
    void photos.splice(photos.indexOf(photo), 1);
    slot.remove();
    addButton.hidden = false;
    byId('photos-error').textContent = '';
  };
  photos.push(photo);
  byId('photo-slots').insertBefore(slot, addButton);
  addButton.hidden = photos.length >= maxPhotos;
}

function takeChosenPhotos(): void {
  const chosen = Array.from(picker.files ?? []);
  const room = maxPhotos - photos.length;
  byId('photos-error').textContent = chosen.length > room ? setting('tooMany') : '';
  chosen.slice(0, room).forEach(addPhoto);
  picker.value = '';
}

function showRefusal({ message, fields = {} }: NonNullable<Answer['error']>): void {
  for (const line of Array.from(form.querySelectorAll('.error'))) {
    const name = line.id.replace('-error', '');
    line.textContent = fields[name] ?? '';
    document.getElementById(name)?.setAttribute('aria-invalid', String(name in fields));
  }
  (refusal.firstElementChild as HTMLElement).textContent = message;
  refusal.hidden = false;
  sendButton.disabled = false;
  sendButton.textContent = sendLabel;
  (form.querySelector('.error:not(:empty)') ?? refusal).scrollIntoView({ block: 'center' });
}

function clearErrorOf({ name }: HTMLInputElement): void {
  const line = document.getElementById(`${name}-error`);
  if (line) line.textContent = '';
  document.getElementById(name)?.removeAttribute('aria-invalid');
}

function send(blobs: Blob[]): void {
  const data = new FormData(form);
  blobs.forEach((blob) => data.append('photos', blob, 'photo.jpg'));
  const request = new XMLHttpRequest();
  let watchdog = 0;
  // A slow upload may take minutes, so only silence counts as failure.
  const keepWaiting = (): void => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => request.abort(), STALLED_AFTER_MS);
  };
  request.upload.onprogress = ({ loaded, total }) => {
    keepWaiting();
    sendButton.textContent = `${setting('sending')} ${Math.round((loaded / total) * 100)}%`;
  };
  request.onloadend = () => {
    clearTimeout(watchdog);
    const answer = (request.response ?? {}) as Answer;
    if (answer.next) location.assign(answer.next);
    else showRefusal(answer.error ?? { message: setting('unreachable') });
  };
  request.open('POST', form.action);
  request.responseType = 'json';
  request.setRequestHeader('accept', 'application/json');
  request.send(data);
  keepWaiting();
}

form.className = 'scripted';
// The server words its errors in the page's language; the browser would use its own.
form.noValidate = true;
picker.removeAttribute('name');
picker.onchange = takeChosenPhotos;
takeChosenPhotos();
form.oninput = ({ target }) => clearErrorOf(target as HTMLInputElement);
form.onsubmit = (event) => {
  event.preventDefault();
  sendButton.disabled = true;
  sendButton.textContent = setting('sending');
  void Promise.all(photos).then(send);
};
window.addEventListener('pageshow', () => {
  sendButton.disabled = false;
  sendButton.textContent = sendLabel;
});

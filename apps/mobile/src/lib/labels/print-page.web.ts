import { shareFile } from '../files';

let frame: HTMLIFrameElement | undefined;

/** Prints from a hidden frame, which stays until the next one, as the dialog may outlive the call. */
export function printPage(html: string): Promise<void> {
  frame?.remove();
  const next = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  next.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame = next;
  return new Promise((resolve) => {
    next.onload = () => resolve(next.contentWindow?.print());
    document.body.append(next);
  });
}

export function sharePage(html: string, title: string): Promise<void> {
  const bytes = new TextEncoder().encode(html);
  return shareFile({ bytes, mimeType: 'text/html' }, `${title}.html`);
}

import { MAX_PHOTOS, orderRoutes } from '@after-sales/contract';
import type { LocalData, TypedChange } from '@/db/local-data';
import type { Step } from '@/db/stored.schema';
import { noteTextOf } from './step-content';
import type { StepSender } from './step-sender';
import { stepFor, type StepRequest, type WriteRoute } from './steps';

const MAX_NOTE_LENGTH = 4000;

const put = (step: Step): TypedChange => ({ shelf: 'steps', key: step.id, value: step });
const drop = (step: Step): TypedChange => ({ shelf: 'steps', key: step.id });
const unrefused = (step: Step): Step => ({ ...step, state: 'waiting', refusal: undefined });

function slices<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
}

/** One user's durable, ordered queue of writes. Each method resolves once its change is on disk. */
export class StepQueue {
  private lastSequence = 0;

  constructor(
    private readonly data: LocalData,
    private readonly sender: StepSender,
    private readonly newId: () => string
  ) {}

  async enqueue<R extends WriteRoute>(request: StepRequest<R>): Promise<void> {
    const step = stepFor(request, this.nextPlace());
    await this.data.write([put(step)]);
    const superseded = [...this.data.now.steps.values()].filter(
      (other) => step.replaces && other.replaces === step.replaces && other.sequence < step.sequence
    );
    await this.commit(superseded.map(drop));
  }

  /** Puts a refused step back in its place, as it was or with corrections. */
  retry(step: Step, corrections: Partial<Pick<Step, 'body' | 'fileKeys'>> = {}): Promise<void> {
    return this.commit([put(unrefused({ ...step, ...corrections }))]);
  }

  /** For an order that was dispatched anew: accepts it again, ahead of the step that was refused. */
  acceptAgain(workOrderId: string, refused: Step, label: string): Promise<void> {
    const input = {
      params: { id: workOrderId },
      body: { kind: 'accepted' as const, at: refused.createdAt },
    };
    const accept = stepFor(
      { route: orderRoutes.addEvent, input, workOrderId, label, blocksOrder: true },
      { ...this.nextPlace(), sequence: refused.sequence - 0.5 }
    );
    return this.commit([put(accept), put(unrefused(refused))]);
  }

  discard(steps: Step[]): Promise<void> {
    return this.commit(steps.map(drop));
  }

  /** Turns an order's stopped steps into internal notes, which the server takes in any status. */
  sendAsNote(workOrderId: string, steps: Step[], heading: string): Promise<void> {
    const whole = [heading, ...steps.map(noteTextOf)].join('\n');
    const texts = slices([...whole], MAX_NOTE_LENGTH / 2).map((part) => part.join(''));
    const photos = slices([...new Set(steps.flatMap((step) => step.fileKeys))], MAX_PHOTOS);
    const notes = Array.from({ length: Math.max(texts.length, photos.length) }, (_, index) => {
      const place = this.nextPlace();
      const photoKeys = photos[index] ?? [];
      const content = { text: texts[index], photoKeys, internal: true, at: place.createdAt };
      const input = { params: { id: workOrderId }, body: { kind: 'note' as const, ...content } };
      const request = { input, workOrderId, label: heading, fileKeys: photoKeys };
      return { ...stepFor({ route: orderRoutes.addEvent, ...request }, place), passesHold: true };
    });
    return this.commit([...steps.map(drop), ...notes.map(put)]);
  }

  /** The clock orders steps across tabs; the queue's own last step guards against its turning back. */
  private nextPlace(): Pick<Step, 'id' | 'sequence' | 'createdAt'> {
    const taken = [...this.data.now.steps.values()].map((step) => step.sequence);
    this.lastSequence = Math.max(Date.now(), this.lastSequence, ...taken) + 1;
    return { id: this.newId(), sequence: this.lastSequence, createdAt: new Date().toISOString() };
  }

  private async commit(changes: TypedChange[]): Promise<void> {
    if (changes.length > 0) await this.data.write(changes);
    void this.sender.send();
  }
}

import { orderSchema } from '@after-sales/contract';
import { createStore } from 'zustand/vanilla';
import type { LocalData, TypedChange } from '@/db/local-data';
import type { Step } from '@/db/stored.schema';
import { ApiError, isRefusal } from '../api-error';
import { readJson } from '../http';
import { inRounds } from '../rounds';
import type { KeptFiles } from './kept-files';
import { orderChange } from './order-cache';
import { whileSender } from './sender-lease';
import type { CallServer } from './server.types';
import { isOrderEvent, viewOfQueue } from './steps';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
/** After this many server errors on one step, other orders stop waiting behind it. */
const PATIENCE = 3;

interface SenderState {
  sending: boolean;
  /** Why the last attempt stopped, while a retry is due. */
  failure: unknown;
}

/** Sends the waiting steps one at a time, in order, and keeps trying until none is left. */
export class StepSender {
  readonly status = createStore<SenderState>(() => ({ sending: false, failure: null }));
  private readonly serverErrors = new Map<string, number>();
  private retryMs = FIRST_RETRY_MS;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(
    private readonly data: LocalData,
    private readonly files: KeptFiles,
    private readonly call: CallServer,
    private readonly tabId: string
  ) {}

  /** Tries now. Resolves when the queue is empty or the next try has been scheduled. */
  readonly send = inRounds(() => this.run());

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private get waiting(): Step[] {
    return this.stopped ? [] : viewOfQueue(this.data.now.steps).waiting;
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    const failure = await this.attempt().catch((error: unknown) => error);
    this.status.setState({ sending: false, failure: failure ?? null });
    if (!failure) this.retryMs = FIRST_RETRY_MS;
    if (this.waiting.length === 0) return;
    this.retry = setTimeout(() => void this.send(), this.retryMs * (0.75 + Math.random() / 2));
    if (failure) this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
  }

  private async attempt(): Promise<void> {
    if (this.waiting.length === 0) return;
    this.status.setState({ sending: true });
    await whileSender(this.data, this.tabId, async () => {
      await this.data.reload('steps');
      await this.drain();
    });
  }

  private async drain(): Promise<void> {
    const passedOver = new Map<string | undefined, ApiError>();
    for (;;) {
      const step = this.waiting.find(({ workOrderId }) => !passedOver.has(workOrderId));
      if (!step) break;
      try {
        await this.settle(step);
        this.retryMs = FIRST_RETRY_MS;
      } catch (error) {
        if (!(error instanceof ApiError) || error.code !== 'internal') throw error;
        const errors = (this.serverErrors.get(step.id) ?? 0) + 1;
        this.serverErrors.set(step.id, errors);
        if (errors < PATIENCE) throw error;
        passedOver.set(step.workOrderId, error);
      }
    }
    for (const error of passedOver.values()) throw error;
  }

  private async settle(step: Step): Promise<void> {
    const place = { shelf: 'steps', key: step.id } as const;
    let changes: TypedChange[];
    try {
      const reply = await this.deliver(step);
      const order = isOrderEvent(step) ? orderSchema.safeParse(reply).data : undefined;
      changes = order
        ? [place, ...orderChange(this.data, order)]
        : [{ ...place, value: { ...step, state: 'sent' } }];
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refusal = { code: error.code, message: error.message, fields: error.fields };
      changes = [{ ...place, value: { ...step, state: 'refused', refusal } }];
    }
    // The step may have been discarded or superseded while it was on its way.
    const settled = await this.data.write(changes, { ...place, allows: Boolean });
    if (!settled) await this.data.reload('steps');
  }

  private async deliver({ method, path, body, fileKeys }: Step): Promise<unknown> {
    await this.files.upload(fileKeys);
    try {
      return await this.call({ method, path, body }, readJson);
    } catch (error) {
      // A deletion whose reply was lost finds nothing the second time.
      if (method === 'DELETE' && isRefusal(error) && error.code === 'not_found') return undefined;
      // The server clears uploads that nothing came to use, and a phone can be away that long.
      if (!isRefusal(error) || error.code !== 'file_missing') throw error;
      await this.files.upload(fileKeys, { again: true });
      return this.call({ method, path, body }, readJson);
    }
  }
}

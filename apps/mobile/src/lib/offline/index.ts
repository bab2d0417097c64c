import { openWorkspace } from '@/stores/workspace.store';
import type { StepRequest, WriteRoute } from './steps';

export type { LocalOrder } from './order-preview';

/** Adds a write to the signed-in user's queue. Resolves once it is on disk, network or not. */
export async function enqueue<R extends WriteRoute>(request: StepRequest<R>): Promise<void> {
  await (await openWorkspace()).queue.enqueue(request);
}

import type { Context } from './context';

type Listener<Payload> = (payload: Payload) => Promise<void>;

export interface Hook<Payload> {
  on(ctx: Context, listener: Listener<Payload>): void;
  run(ctx: Context, payload: Payload): Promise<void>;
}

/**
 * Lets later modules add effects to an earlier module's write without being imported by it.
 * Listeners run in the order of the module list, inside the writer's transaction, and may refuse.
 */
export function createHook<Payload>(): Hook<Payload> {
  const listeners = new WeakMap<Context, Listener<Payload>[]>();
  return {
    on(ctx, listener) {
      listeners.set(ctx, [...(listeners.get(ctx) ?? []), listener]);
    },
    async run(ctx, payload) {
      for (const listener of listeners.get(ctx) ?? []) await listener(payload);
    },
  };
}

import { systemRoutes } from '@after-sales/contract';
import { create } from 'zustand';
import { exchange, readJson } from '@/lib/http';
import { inRounds } from '@/lib/rounds';
import { useSessionStore } from './session.store';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 5000;

/** Online means that the server answers: a workshop's Wi-Fi often leads nowhere. */
export const useConnectionStore = create<{ online: boolean }>(() => ({ online: true }));

let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function noteReachable(online: boolean): void {
  if (online !== useConnectionStore.getState().online) useConnectionStore.setState({ online });
  clearTimeout(nextProbe);
  if (!online) nextProbe = setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
}

export const probeServer = inRounds(async () => {
  const { serverUrl } = useSessionStore.getState();
  if (!serverUrl) return;
  const request = { ...systemRoutes.health, timeoutMs: PROBE_TIMEOUT_MS };
  await exchange({ serverUrl }, request, readJson).then(
    () => noteReachable(true),
    () => noteReachable(false)
  );
});

export function onReconnect(listener: () => void): () => void {
  return useConnectionStore.subscribe(({ online }) => {
    if (online) listener();
  });
}

import { authRoutes } from '@after-sales/contract';
import { onReconnect, probeServer } from '@/stores/connection.store';
import { updateAccount, useSessionStore } from '@/stores/session.store';
import { closeOtherWorkspace, openWorkspace, useWorkspaceStore } from '@/stores/workspace.store';
import { api } from './api';
import { watchForeground, watchNetwork } from './network';
import { tidyUp } from './offline/tidy-up';
import type { Workspace } from './offline/workspace';
import { listenToServer } from './push/listen';
import { queryClient, refreshQueries } from './query-client';

const SYNC_INTERVAL_MS = 60_000;

const ignore = (): void => undefined;

/** Sends what is waiting and brings the device's copies up to date. */
export async function syncNow(): Promise<void> {
  const workspace = await openWorkspace().catch(ignore);
  await workspace?.sender.send();
  await workspace?.refresh();
}

/** The answer also shows whether the server is in reach and the sign-in still good. */
function checkAccount(): void {
  api(authRoutes.account).then(updateAccount).catch(ignore);
}

function catchUp(): void {
  if (!useSessionStore.getState().session) return;
  checkAccount();
  void syncNow();
}

async function refreshEverything(): Promise<void> {
  const { workspace } = useWorkspaceStore.getState();
  // A draining queue causes most changes itself, and refreshes once it is done.
  if (workspace?.sender.status.getState().sending) return;
  void workspace?.refresh();
  await refreshQueries();
}

function catchUpOnScreen(): void {
  void refreshQueries();
  catchUp();
}

function followQueue({ data, files, sender }: Workspace): void {
  tidyUp(data, files).catch(ignore);
  sender.status.subscribe(({ sending, failure }, before) => {
    if (before.sending && !sending && !failure) void refreshEverything();
  });
}

/** Starts everything that runs behind the screens, and returns what stops it. */
export function startDataLayer(): () => void {
  const timer = setInterval(() => void syncNow(), SYNC_INTERVAL_MS);
  const stops = [
    () => clearInterval(timer),
    watchNetwork(() => void probeServer().then(syncNow)),
    listenToServer({ onChanged: refreshEverything, onDropped: checkAccount }),
    watchForeground(catchUpOnScreen),
    onReconnect(catchUpOnScreen),
    useWorkspaceStore.subscribe(({ workspace }, before) => {
      if (!workspace || workspace === before.workspace) return;
      followQueue(workspace);
      void syncNow();
    }),
    useSessionStore.subscribe(({ session }, { session: previous, expired }) => {
      closeOtherWorkspace();
      if (previous && session?.user.id !== previous.user.id) queryClient.clear();
      if (session?.token === previous?.token && session?.user.role === previous?.user.role) return;
      if (expired && session) catchUpOnScreen();
      else catchUp();
    }),
  ];
  const { workspace } = useWorkspaceStore.getState();
  if (workspace) followQueue(workspace);
  catchUp();
  return () => stops.forEach((stop) => stop());
}

import type { Session } from '@after-sales/contract';
import { create } from 'zustand';
import { openDeviceStorage } from '@/db/device-storage';
import { storageName } from '@/db/storage-name';
import { ApiError, callServer, currentConnection } from '@/lib/api';
import { newId } from '@/lib/ids';
import type { CallServer } from '@/lib/offline/server.types';
import { Workspace } from '@/lib/offline/workspace';
import { refreshQueries } from '@/lib/query-client';
import { useSessionStore } from './session.store';

interface WorkspaceState {
  /** The signed-in user's local data, once it has been read from the disk. */
  workspace: Workspace | null;
  /** The device would not open its storage, so nothing can be kept on it. */
  failed: boolean;
}

export const useWorkspaceStore = create<WorkspaceState>(() => ({ workspace: null, failed: false }));

let current: { owner: string; opening: Promise<Workspace> } | undefined;

function ownerNow(): string | undefined {
  const { session, serverUrl } = useSessionStore.getState();
  return session ? `${storageName(serverUrl, session.user.id)} ${session.user.role}` : undefined;
}

/** One user's steps must never go out under the token of whoever signed in after them. */
function callAs(owner: string): CallServer {
  return (request, read) =>
    ownerNow() === owner && !useSessionStore.getState().expired
      ? callServer(request, read, currentConnection())
      : Promise.reject(new ApiError(401, 'signed_out', ''));
}

async function openFor(owner: string, { user }: Session): Promise<Workspace> {
  try {
    const workspace = await Workspace.open({
      storage: openDeviceStorage(storageName(useSessionStore.getState().serverUrl, user.id)),
      call: callAs(owner),
      userId: user.id,
      keepsOrders: user.role === 'engineer',
      newId,
      refreshScreens: refreshQueries,
    });
    if (current?.owner === owner) useWorkspaceStore.setState({ workspace, failed: false });
    return workspace;
  } catch {
    current = undefined;
    useWorkspaceStore.setState({ failed: true });
    throw new ApiError(0, 'device_storage', '');
  }
}

/** Closes the local data of a user who is no longer the signed-in one. */
export function closeOtherWorkspace(): void {
  if (!current || current.owner === ownerNow()) return;
  current.opening.then((workspace) => workspace.close()).catch(() => undefined);
  current = undefined;
  useWorkspaceStore.setState({ workspace: null, failed: false });
}

export function openWorkspace(): Promise<Workspace> {
  closeOtherWorkspace();
  const { session } = useSessionStore.getState();
  const owner = ownerNow();
  if (!session || !owner) return Promise.reject(new ApiError(401, 'signed_out', ''));
  current ??= { owner, opening: openFor(owner, session) };
  return current.opening;
}

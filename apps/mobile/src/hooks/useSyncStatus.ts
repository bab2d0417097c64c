import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '@/lib/api-error';
import { useWorkspaceStore } from '@/stores/workspace.store';
import { useLocalData, useWorkspace } from './useLocalData';

const idle = createStore(() => ({ syncing: false, sending: false, failure: null }));
const noStorage = new ApiError(0, 'device_storage', '');

interface SyncStatus {
  /** When the orders were last known to match the server's. */
  syncedAt: string | undefined;
  syncing: boolean;
  failure: Error | null;
  sending: boolean;
  sendFailure: unknown;
}

export function useSyncStatus(): SyncStatus {
  const workspace = useWorkspace();
  const storageFailed = useWorkspaceStore((state) => state.failed);
  const { syncing, failure } = useStore(workspace?.status ?? idle);
  const sender = useStore(workspace?.sender.status ?? idle);
  return {
    syncedAt: useLocalData((shelves) => shelves.marks.get('syncedAt')),
    syncing,
    failure: storageFailed ? noStorage : failure,
    sending: sender.sending,
    sendFailure: sender.failure,
  };
}

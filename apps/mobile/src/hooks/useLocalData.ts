import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { emptyShelves, type Shelves } from '@/db/local-data';
import type { Workspace } from '@/lib/offline/workspace';
import { useSessionStore } from '@/stores/session.store';
import { useWorkspaceStore } from '@/stores/workspace.store';

const nothing = createStore(() => emptyShelves);

export function useWorkspace(): Workspace | null {
  return useWorkspaceStore((state) => state.workspace);
}

/** False for the moment that it takes to read the device's storage after signing in. */
export function useLocalDataRead(): boolean {
  return useWorkspaceStore((state) => state.workspace !== null || state.failed);
}

export function useLocalData<Value>(select: (shelves: Shelves) => Value): Value {
  return useStore(useWorkspace()?.data.mirror ?? nothing, select);
}

/** Whether this user's reads are kept on the device and their writes go through the queue. */
export function useWorksOffline(): boolean {
  return useSessionStore((state) => state.session?.user.role === 'engineer');
}

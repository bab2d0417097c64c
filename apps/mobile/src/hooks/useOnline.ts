import { useConnectionStore } from '@/stores/connection.store';

export function useOnline(): boolean {
  return useConnectionStore((state) => state.online);
}

import type { Action } from '@after-sales/contract';
import { can } from '@after-sales/rules';
import { useCallback } from 'react';
import { useSessionStore } from '@/stores/session.store';

export function useCan(): (action: Action) => boolean {
  const role = useSessionStore((state) => state.session?.user.role);
  return useCallback((action) => role !== undefined && can(role, action), [role]);
}

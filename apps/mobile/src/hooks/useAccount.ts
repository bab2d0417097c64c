import type { Account } from '@after-sales/contract';
import { useSessionStore } from '@/stores/session.store';

// Signed-in screens render once more while the route guard removes them.
let lastAccount: Account | null = null;
useSessionStore.subscribe((state, before) => {
  lastAccount = state.session ?? before.session ?? lastAccount;
});

/** The signed-in user and their organisation. Only for screens behind the route guard. */
export function useAccount(): Account {
  const account = useSessionStore((state) => state.session) ?? lastAccount;
  if (!account) throw new Error('useAccount needs a signed-in user');
  return account;
}

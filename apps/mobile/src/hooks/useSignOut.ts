import { forgetCopies } from '@/lib/offline/tidy-up';
import { confirm } from '@/stores/feedback.store';
import { signOut } from '@/stores/session.store';
import { useWorkspace } from './useLocalData';
import { useQueue } from './useQueue';
import { useT } from './useT';

/** Signs out, after asking if work is unsent. That work stays on the device for its author. */
export function useSignOut(): () => Promise<void> {
  const t = useT();
  const workspace = useWorkspace();
  const { waiting, stopped } = useQueue();
  const count = waiting.length + stopped.length;
  return async () => {
    const question = {
      title: t('sync.signOutTitle'),
      message: t('sync.signOutMessage', { count }),
      confirmLabel: t('sync.signOutAnyway'),
      danger: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    await signOut();
    if (workspace) await forgetCopies(workspace.data, workspace.files);
  };
}

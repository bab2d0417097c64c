import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useAppUpdate } from '@/hooks/useAppUpdate';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/hooks/useQueue';
import { useT } from '@/hooks/useT';
import { signOut, useSessionStore } from '@/stores/session.store';
import { OfflineBanner } from './OfflineBanner';
import { Strip } from './Strip';

const link = { compact: true, variant: 'ghost' } as const;

/** What every screen must say: no network, an expired sign-in, refused work, a new release. */
export function SyncBanners(): ReactElement {
  const t = useT();
  const online = useOnline();
  const expired = useSessionStore((state) => state.expired);
  const update = useAppUpdate();
  const pathname = usePathname();
  const { stopped } = useQueue();
  const inView = (workOrderId?: string): boolean =>
    pathname === '/sync' || pathname === `/orders/${workOrderId}`;
  const count = stopped.filter((step) => !inView(step.workOrderId)).length;

  return (
    <>
      <OfflineBanner />
      {expired && online && (
        <Strip tone="error" icon="key-outline" message={t('sync.expired')}>
          <Button {...link} label={t('sync.signInAgain')} onPress={() => void signOut()} />
        </Strip>
      )}
      {count > 0 && (
        <Strip
          tone="error"
          icon="alert-circle-outline"
          message={t('sync.refusedBanner', { count })}
        >
          <Button {...link} label={t('sync.review')} href="/sync" />
        </Strip>
      )}
      {update && (
        <Strip tone="info" icon="arrow-up-circle-outline" message={t('sync.updateReady')}>
          <Button {...link} label={t('sync.reload')} onPress={update} />
        </Strip>
      )}
    </>
  );
}

import { equipmentRoutes, userRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Card, MenuRow, Notice, SectionHeading, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';

/** Leads a manager through what a first order needs, and is gone once that exists. */
export function GettingStartedCard(): ReactElement | null {
  const t = useT();
  const addsStaff = useCan()('user.administer');
  const machines = useApiQuery(equipmentRoutes.list, { query: { limit: 1 } });
  const engineers = useApiQuery(userRoutes.list, {
    query: { role: 'engineer', active: true, limit: 1 },
  });
  const needsMachine = machines.data?.items.length === 0;
  const needsEngineer = engineers.data?.items.length === 0;
  if (!needsMachine && !needsEngineer) return null;

  return (
    <Stack gap="sm">
      <SectionHeading title={t('start.title')} />
      {(needsMachine || addsStaff) && (
        <Card padding="xs" gap="none" edge="accent">
          {needsMachine && (
            <>
              <MenuRow
                icon="qr-code-outline"
                title={t('start.machine')}
                hint={t('start.machineHint')}
                href="/equipment?add=1"
              />
              <MenuRow
                icon="cloud-upload-outline"
                title={t('start.import')}
                hint={t('start.importHint')}
                href="/imports?kind=equipment"
              />
            </>
          )}
          {needsEngineer && addsStaff && (
            <MenuRow
              icon="person-add-outline"
              title={t('start.engineer')}
              hint={t('start.engineerHint')}
              href="/staff?add=1"
            />
          )}
        </Card>
      )}
      {needsEngineer && !addsStaff && <Notice message={t('start.askAdmin')} />}
    </Stack>
  );
}

import { backupRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Button, Card, EmptyState, FactRow, InlineError, Notice } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { fileSize } from '@/lib/file-size';

export function BackupsScreen(): ReactElement {
  const t = useT();
  const { dateTime } = useFormats();
  const backups = useApiQuery(backupRoutes.list, undefined, {
    refetchInterval: ({ state }) => (state.data?.running ? 1000 : false),
  });
  const start = useApiMutation(backupRoutes.start);
  return (
    <Screen width="narrow" title={t('nav.backups')} back="/settings">
      <QueryState query={backups}>
        {({ items, folder, running }) => (
          <>
            <Notice message={t('backups.hint', { folder })} />
            {items.length === 0 ? (
              <EmptyState icon="save-outline" title={t('backups.none')} />
            ) : (
              <Card>
                {items.map(({ name, at, size }) => (
                  <FactRow key={name} mono label={dateTime(at)} value={fileSize(size)} />
                ))}
              </Card>
            )}
            <InlineError error={start.error} />
            <Button
              label={t('backups.now')}
              loading={running || start.isPending}
              onPress={() => start.mutate({})}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import { isOpen } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryState } from '@/components/common/QueryState';
import type { OrderProps } from '@/components/orders/order.utils';
import { Button, Notice, Stack } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { ReportView } from './ReportView';
import { useMayFillReport, useReport } from './useReport';

export function ReportTab({ order }: OrderProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const mayFill = useMayFillReport(order);
  const stateOf = (editedAt: string | undefined): string =>
    editedAt
      ? t('taskReport.draftOf', { time: formats.dateTime(editedAt) })
      : t('taskReport.notBegun');
  return (
    <QueryState query={useReport(order)}>
      {(kit) => (
        <Stack style={styles.column}>
          {mayFill && (
            <Button
              variant="outline"
              icon="create-outline"
              label={t('taskReport.fillIn')}
              href={`/orders/${order.id}/report`}
            />
          )}
          {!mayFill && isOpen(order.status) && <Notice message={stateOf(kit.report.editedAt)} />}
          <ReportView filled={kit} />
        </Stack>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: sizes.narrowPage } });

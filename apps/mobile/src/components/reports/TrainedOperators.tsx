import { taskReportRoutes, type TrainedOperator } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { RELATED_ROWS } from '@/components/master-data/RelatedRows';
import { Badge, Button, Card, MenuRow, SectionHeading, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

const resultTones = { passed: 'success', attended: 'slate', needs_practice: 'warning' } as const;

function OperatorRow({
  name,
  role,
  result,
  model,
  at,
  workOrderId,
}: TrainedOperator): ReactElement {
  const t = useT();
  const details = [role && t(`task.option.${role}`), model, useFormats().day(at)];
  return (
    <MenuRow
      href={`/records/${workOrderId}`}
      title={name}
      hint={details.filter(Boolean).join(' · ')}
      trailing={
        result ? <Badge label={t(`task.option.${result}`)} tone={resultTones[result]} /> : undefined
      }
    />
  );
}

export function TrainedOperators({ customerId }: { customerId: string }): ReactElement {
  const t = useT();
  const [all, setAll] = useState(false);
  const query = useApiQuery(taskReportRoutes.trainedOperators, { params: { id: customerId } });
  return (
    <Stack gap="sm">
      <SectionHeading title={t('taskReport.operators')} />
      <QueryState query={query} rows={1}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="small" color="secondary">
              {t('taskReport.noOperators')}
            </Text>
          ) : (
            <Card padding="xs" gap="none">
              {items.slice(0, all ? undefined : RELATED_ROWS).map((operator, index) => (
                <OperatorRow key={index} {...operator} />
              ))}
              {!all && items.length > RELATED_ROWS && (
                <Button
                  compact
                  variant="ghost"
                  label={t('master.showAll')}
                  onPress={() => setAll(true)}
                />
              )}
            </Card>
          )
        }
      </QueryState>
    </Stack>
  );
}

import { costCategories, type CostLine } from '@after-sales/contract';
import { approvedOf, sumOf, totalsOf } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Card, Divider, FactRow, Row, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

export function CostSummary({ lines }: { lines: readonly CostLine[] }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const approved = approvedOf(lines);
  const pending = lines.filter(({ status }) => status === 'pending');
  const { total, customerPays, companyBears } = totalsOf(approved);
  return (
    <Card role="group" aria-label={t('costs.summary')}>
      {costCategories.map((name) => (
        <FactRow
          mono
          key={name}
          label={t(`costCategory.${name}`)}
          value={formats.money(sumOf(approved.filter(({ category }) => category === name)))}
        />
      ))}
      <Divider />
      <Row justify="space-between">
        <Text variant="strong">{t('cost.total')}</Text>
        <Text variant="heading">{formats.money(total)}</Text>
      </Row>
      <FactRow mono label={t('cost.customerPays')} value={formats.money(customerPays)} />
      <FactRow mono label={t('cost.companyBears')} value={formats.money(companyBears)} />
      {pending.length > 0 && (
        <Text variant="small" color="warning">
          {t('costs.notCounted', { count: pending.length, amount: formats.money(sumOf(pending)) })}
        </Text>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Card, Columns, SectionHeading, Stack, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';
import type { OrderProps } from '../order.utils';
import { OtherActions } from './ActionButtons';
import { OrderFacts } from './OrderFacts';
import { OrderResult, RatingCard, TotalsCard } from './OrderResult';
import { Timeline } from './Timeline';
import { PastVisits } from './Visits';

export function GeneralTab({ order }: OrderProps): ReactElement {
  const t = useT();
  return (
    <Columns minWidth={380} gap="xl">
      <Stack>
        <SectionHeading title={t('field.description')} />
        <Card>
          <Text selectable>{order.description}</Text>
        </Card>
        <OtherActions />
        <OrderResult order={order} />
        {order.rating && <RatingCard rating={order.rating} />}
        <OrderFacts order={order} />
        <TotalsCard totals={order.totals} />
      </Stack>
      <Stack>
        <PastVisits order={order} />
        <Timeline order={order} />
      </Stack>
    </Columns>
  );
}

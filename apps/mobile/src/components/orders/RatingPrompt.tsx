import { orderRoutes, type OrderSummary } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { Button, Columns, SectionHeading } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { OrderCard } from './OrderCard';
import { RatingSheet } from './steps/RatingSheet';

/** A customer's latest finished orders that nobody has rated yet. */
export function RatingPrompt({ limit }: { limit: number }): ReactElement {
  const t = useT();
  const [rating, setRating] = useState<OrderSummary>();
  const { data } = useApiQuery(orderRoutes.list, { query: { status: 'completed', limit } });
  const orders = data?.items ?? [];
  return (
    <>
      {orders.length > 0 && (
        <>
          <SectionHeading title={t('orders.toRate')} />
          <Columns minWidth={320}>
            {orders.map((order) => (
              <OrderCard
                key={order.id}
                order={order}
                action={
                  <Button
                    compact
                    icon="star-outline"
                    label={t('order.do.rate')}
                    onPress={() => setRating(order)}
                  />
                }
              />
            ))}
          </Columns>
        </>
      )}
      {rating && <RatingSheet order={rating} onClose={() => setRating(undefined)} />}
    </>
  );
}

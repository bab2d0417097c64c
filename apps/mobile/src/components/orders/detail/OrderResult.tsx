import {
  faultEntryRoutes,
  ratingItems,
  routeUrl,
  type Order,
  type Rating,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Photo } from '@/components/media';
import { Button, Card, FactRow, SectionHeading, Text } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { useT } from '@/hooks/useT';
import type { OrderProps } from '../order.utils';
import { Stars } from '../Stars';

/** Enough of a symptom to recognise its entry, and to find it in the library. */
const SYMPTOM_START = /.{0,60}/u;

/** Nothing shows for an entry that has since been deleted. */
function LinkedFault({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const { data } = useOfflineQuery(faultEntryRoutes.get, { params: { id } });
  if (!data) return null;
  const q = SYMPTOM_START.exec(data.symptom)?.[0];
  return (
    <FactRow
      label={t('taskReport.faultLink')}
      value={q === data.symptom ? q : `${q}…`}
      href={routeUrl({ path: '/knowledge' }, { query: { q } })}
    />
  );
}

export function OrderResult({ order }: OrderProps): ReactElement | null {
  const t = useT();
  const can = useCan();
  const { outcome, faultEntryId, signatureKey, signerName, noSignatureReason } = order;
  if (!outcome) return null;
  const archived = order.events.some((event) => event.kind === 'completed' && !event.waiting);
  return (
    <>
      <SectionHeading title={t('order.result')} />
      <Card edge={outcome === 'resolved' ? 'success' : 'warning'}>
        <Text selectable>{order.resolution}</Text>
        <FactRow label={t('complete.outcome')} value={t(`outcome.${outcome}`)} />
        {faultEntryId !== null && can('knowledge.read') && <LinkedFault id={faultEntryId} />}
        {signerName !== null && <FactRow label={t('complete.signerName')} value={signerName} />}
        {signatureKey !== null && (
          <FactRow
            label={t('order.signature')}
            value={<Photo fileKey={signatureKey} label={t('order.signature')} />}
          />
        )}
        {noSignatureReason !== null && (
          <FactRow label={t('complete.noSignatureReason')} value={noSignatureReason} />
        )}
        {archived && can('record.read') && (
          <Button
            compact
            variant="outline"
            icon="document-text-outline"
            label={t('order.openRecord')}
            href={`/records/${order.id}`}
          />
        )}
      </Card>
    </>
  );
}

export function RatingCard({ rating }: { rating: Rating }): ReactElement {
  const t = useT();
  return (
    <>
      <SectionHeading title={t('order.rating')} />
      <Card>
        {ratingItems.map((item) => (
          <FactRow key={item} label={t(`rating.${item}`)} value={<Stars value={rating[item]} />} />
        ))}
        {rating.comment !== null && <Text selectable>{rating.comment}</Text>}
      </Card>
    </>
  );
}

export function TotalsCard({ totals }: Pick<Order, 'totals'>): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const { dueAfterNotes } = totals;
  if (Number(totals.total ?? totals.customerPays) === 0 && !dueAfterNotes) return null;
  return (
    <>
      <SectionHeading title={t('order.totals')} />
      <Card>
        {(['customerPays', 'companyBears', 'total'] as const).map((name) => {
          const amount = totals[name];
          return amount === undefined ? null : (
            <FactRow mono key={name} label={t(`order.${name}`)} value={formats.money(amount)} />
          );
        })}
        {dueAfterNotes !== undefined && (
          <FactRow mono label={t('costNote.dueAfter')} value={formats.money(dueAfterNotes)} />
        )}
      </Card>
    </>
  );
}

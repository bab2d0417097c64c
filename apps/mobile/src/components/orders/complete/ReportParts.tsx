import type { FilledReport } from '@after-sales/contract';
import { namesCause } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { BeforeCompleting } from '@/components/reports/BeforeCompleting';
import { FaultLinkField } from '@/components/reports/FaultLinkField';
import { ReportView } from '@/components/reports/ReportView';
import { Card, FactRow, SectionHeading, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';
import type { OrderProps } from '../order.utils';
import type { CompletionForm } from './useCompletionForm';

interface ReportPartsProps extends OrderProps {
  form: CompletionForm;
  filled: FilledReport | undefined;
}

/** What an engineer settles before the customer signs, and what the customer then reads. */
export function ReportParts({ order, form, filled }: ReportPartsProps): ReactElement {
  const t = useT();
  const { control } = form;
  const [typed, outcome = 'resolved', linked] = useWatch({
    control,
    name: ['resolution', 'outcome', 'faultEntryId'],
  });
  const resolution = typed.trim();
  const mayDraft = order.type === 'repair' && outcome === 'resolved' && !linked;
  const draftHint = filled && namesCause(filled.report) ? 'willDraft' : 'couldDraft';
  return (
    <>
      <FaultLinkField
        optional
        control={control}
        name="faultEntryId"
        label={t('taskReport.faultLink')}
        hint={mayDraft ? t(`taskReport.${draftHint}`) : undefined}
        order={order}
        alarmCode={filled?.report.fields.alarmCode ?? ''}
      />
      <BeforeCompleting
        order={order}
        filled={filled}
        hasResolution={resolution !== ''}
        onWriteResolution={() => form.setFocus('resolution')}
      />
      <SectionHeading title={t('taskReport.summary')} />
      <Card>
        <FactRow label={t('field.customer')} value={order.customerName} />
        {order.serialNo !== null && (
          <FactRow label={t('field.machine')} value={`${order.model} · ${order.serialNo}`} />
        )}
        <FactRow
          label={t(`orderType.${order.type}`)}
          value={t(`outcome.${outcome}`)}
          color={outcome === 'resolved' ? 'success' : 'warning'}
        />
        {resolution !== '' && <Text>{resolution}</Text>}
      </Card>
      {filled && <ReportView brief filled={filled} />}
    </>
  );
}

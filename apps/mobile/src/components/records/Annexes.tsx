import { correctionInputSchema, recordRoutes, type ServiceRecord } from '@after-sales/contract';
import { annexFacts, dotted } from '@after-sales/locales';
import { useState, type ReactElement } from 'react';
import { AnnexDocument } from '@/components/costs/AnnexDocument';
import { FormSheet, SwitchField, TextField } from '@/components/forms';
import { Badge, Button, Card, Notice, Row, SectionHeading, Stack, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { Facts } from './Facts';
import { useWording } from './useWording';

interface CorrectionSheetProps {
  workOrderId: string;
  onClose: () => void;
}

function CorrectionSheet({ workOrderId, onClose }: CorrectionSheetProps): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: correctionInputSchema,
    defaultValues: { text: '', reason: '', internal: false },
    onSubmit: (values, { id }) =>
      api(recordRoutes.correct, { params: { workOrderId }, body: { ...values, id } }).then(onClose),
  });
  const { control } = form;
  return (
    <FormSheet title={t('record.correct')} form={form} onClose={onClose}>
      <Notice message={t('record.correctHint')} />
      <TextField control={control} name="text" label={t('record.correctionText')} multiline />
      <TextField control={control} name="reason" label={t('field.reason')} />
      <SwitchField control={control} name="internal" label={t('record.correctionInternal')} />
    </FormSheet>
  );
}

export function Annexes({ record }: { record: ServiceRecord }): ReactElement {
  const wording = useWording(record.snapshot);
  const { t, formats } = wording;
  const corrects = useCan()('record.correct');
  const [correcting, setCorrecting] = useState(false);
  return (
    <>
      <SectionHeading
        title={t('record.annexes')}
        action={
          corrects && (
            <Button
              compact
              variant="ghost"
              icon="add"
              label={t('record.correct')}
              onPress={() => setCorrecting(true)}
            />
          )
        }
      />
      {record.annexes.length === 0 && (
        <Text variant="small" color="secondary">
          {t('record.noAnnexes')}
        </Text>
      )}
      {record.annexes.map((annex) => (
        <Card key={annex.id} edge={annex.kind === 'correction' ? 'warning' : undefined}>
          <Row align="flex-start">
            <Stack grow gap="none">
              <Text variant="strong">{t(`annex.${annex.kind}`)}</Text>
              <Text variant="caption" color="muted">
                {dotted(formats.dateTime(annex.at), annex.authorName)}
              </Text>
            </Stack>
            {annex.internal && <Badge icon="lock-closed-outline" label={t('record.internal')} />}
          </Row>
          <Facts facts={annexFacts(annex, wording)} />
          <AnnexDocument workOrderId={record.id} annex={annex} />
        </Card>
      ))}
      {correcting && (
        <CorrectionSheet workOrderId={record.id} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}

import {
  settlementRoutes,
  type CostNote,
  type OrderCosts,
  type Statement,
} from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { sumMoney, totalsOf } from '@after-sales/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Divider,
  FactRow,
  IconButton,
  IconTile,
  InlineError,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { openServerFile } from '@/lib/files';
import { NoteSheet } from './NoteSheet';

const copies = ['customer', 'internal'] as const;

function NoteRow({ note }: { note: CostNote }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { id, number } = note;
  const opening = useMutation({
    mutationFn: () => openServerFile(settlementRoutes.notePdf, { params: { id } }, `${number}.pdf`),
  });
  return (
    <>
      <Row>
        <Stack grow gap="none">
          <Row wrap justify="space-between">
            <Text variant="mono">{number}</Text>
            <Text variant="mono">{formats.money(note.amount)}</Text>
          </Row>
          <Text variant="small" color="secondary">
            {dotted(
              t(`costNote.${note.kind}`),
              t(`payer.${note.payer}`),
              formats.day(note.issuedAt)
            )}
          </Text>
          <Text variant="small">{note.reason}</Text>
        </Stack>
        <IconButton
          icon="document-text-outline"
          label={t('costNote.open', { number })}
          disabled={opening.isPending}
          onPress={() => opening.mutate()}
        />
      </Row>
      <InlineError error={opening.error} />
    </>
  );
}

export function StatementCard({
  statement,
  costs,
}: {
  statement: Statement;
  costs: OrderCosts;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const can = useCan();
  const [correcting, setCorrecting] = useState(false);
  const opening = useMutation({
    mutationFn: (copy: (typeof copies)[number]) =>
      openServerFile(
        settlementRoutes.statementPdf,
        { params: { id: statement.workOrderId }, query: { copy } },
        `${statement.number}${copy === 'internal' ? '-internal' : ''}.pdf`
      ),
  });
  const due = sumMoney([statement.customerPays, totalsOf(costs.notes).customerPays]);
  return (
    <Card role="group" aria-label={t('statement.title')}>
      <Row gap="md">
        <IconTile name="lock-closed-outline" tone="success" />
        <Stack grow gap="none">
          <Text variant="plate">{statement.number}</Text>
          <Text variant="small" color="secondary">
            {dotted(formats.dateTime(statement.issuedAt), statement.issuedByName)}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        {copies.map((copy) => (
          <Button
            compact
            grow
            key={copy}
            variant="outline"
            icon="document-text-outline"
            label={t(`statement.${copy}Copy`)}
            loading={opening.isPending && opening.variables === copy}
            onPress={() => opening.mutate(copy)}
          />
        ))}
      </Row>
      <InlineError error={opening.error} />
      {costs.notes.length > 0 && (
        <>
          <Divider />
          <Text variant="monoLabel">{t('costNote.corrections')}</Text>
          {costs.notes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
          <FactRow mono label={t('costNote.dueAfter')} value={formats.money(due)} />
        </>
      )}
      {can('cost.decide') && (
        <Button
          compact
          variant="ghost"
          icon="add"
          label={t('costNote.add')}
          onPress={() => setCorrecting(true)}
        />
      )}
      {correcting && (
        <NoteSheet statement={statement} costs={costs} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}

import type { CostStatus, Payer } from '@after-sales/contract';
import { dotted, costLineQuantity, costLineTitle } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/media';
import { Badge, Row, Stack, Text } from '@/components/ui';
import { sizes, space, type Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import type { ShownLine } from './useOrderLines';

const statusTones: Record<CostStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
};
const payerTones: Record<Payer, Tone> = {
  customer: 'slate',
  warranty: 'info',
  contract: 'violet',
  goodwill: 'orange',
};

interface LineProps {
  line: ShownLine;
}

export function PayerBadge({ payer }: { payer: Payer }): ReactElement {
  const t = useT();
  return <Badge label={t(`payer.${payer}`)} tone={payerTones[payer]} />;
}

export function StatusOfLine({ line }: LineProps): ReactElement {
  const t = useT();
  if (line.waiting) return <Badge icon="time-outline" label={t('costs.waiting')} />;
  return <Badge dot label={t(`costStatus.${line.status}`)} tone={statusTones[line.status]} />;
}

/** What a line is and how its amount comes about, with its receipt. */
export function LineFacts({ line, inTable }: LineProps & { inTable?: boolean }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const rejected = line.status === 'rejected';
  const remarks = dotted(
    line.note,
    line.payerReason &&
      t('costs.payerBecause', { payer: t(`payer.${line.payer}`), reason: line.payerReason })
  );
  const receipt = line.receiptKey && (
    <Photo fileKey={line.receiptKey} size={sizes.button} label={t('cost.receipt')} />
  );
  const facts = (
    <Stack grow gap="none">
      <Row wrap align="flex-start" justify="flex-end" style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {costLineTitle(line, t)}
        </Text>
        {!inTable && (
          <Text
            variant="mono"
            color={rejected ? 'muted' : 'text'}
            style={[styles.amount, rejected && styles.struck]}
          >
            {formats.money(line.amount)}
          </Text>
        )}
      </Row>
      <Text variant="small" color="secondary">
        {dotted(
          `${costLineQuantity(line, t)} × ${formats.money(line.unitPrice)}`,
          line.partRequestId ? t('costs.fromStore') : line.createdByName,
          line.paidByEngineer && t('cost.paidByEngineer')
        )}
      </Text>
      {remarks !== '' && <Text variant="small">{remarks}</Text>}
      {rejected && (
        <Text variant="small" color="error">
          {dotted(line.rejectionReason, line.decidedByName)}
        </Text>
      )}
      {receipt && !inTable && <Row style={styles.receipt}>{receipt}</Row>}
    </Stack>
  );
  if (!inTable) return facts;
  return (
    <Row grow style={styles.cell}>
      {facts}
      {receipt}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  // A long name takes the whole width, and the amount moves below it.
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  amount: { flexShrink: 0 },
  cell: { paddingVertical: space.xs },
  struck: { textDecorationLine: 'line-through' },
  receipt: { marginTop: space.xs },
});

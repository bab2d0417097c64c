import {
  costLineRoutes,
  MAX_PAGE_SIZE,
  rejectionSchema,
  type CostLine,
} from '@after-sales/contract';
import { dotted, costLineTitle, type MessageKey } from '@after-sales/locales';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { IconButton, Row, toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { refreshQueries } from '@/lib/query-client';

/** Approves lines as they are on screen. One that was edited since is left for another look. */
export function useApproval(): UseMutationResult<void, Error, readonly CostLine[]> {
  const t = useT();
  return useMutation({
    async mutationFn(shown) {
      const lines = shown.slice(0, MAX_PAGE_SIZE).map(({ id, revision }) => ({ id, revision }));
      const { approved, skipped } = await api(costLineRoutes.approveMany, { body: { lines } });
      await refreshQueries();
      if (skipped.length > 0) toast(t('costs.skipped', { count: skipped.length }), 'warning');
      else toast(t('costs.approved', { count: approved.length }));
    },
  });
}

interface DecisionButtonsProps {
  line: CostLine;
  /** While a decision is under way, when a second tap would land on the next line. */
  busy: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({
  line,
  busy,
  onApprove,
  onReject,
}: DecisionButtonsProps): ReactElement {
  const t = useT();
  const name = costLineTitle(line, t);
  return (
    <Row>
      <IconButton
        filled
        icon="close"
        color="error"
        label={t('costs.rejectNamed', { name })}
        disabled={busy}
        onPress={onReject}
      />
      <IconButton
        filled
        icon="checkmark"
        color="success"
        label={t('costs.approveNamed', { name })}
        disabled={busy}
        onPress={onApprove}
      />
    </Row>
  );
}

function rejectionHint({ returnOfId, partRequestId }: CostLine): MessageKey {
  if (returnOfId) return 'costs.rejectReturnHint';
  return partRequestId ? 'costs.rejectStoreHint' : 'costs.rejectHint';
}

export function RejectSheet({
  line,
  onClose,
}: {
  line: CostLine;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const form = useApiForm({
    schema: rejectionSchema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await api(costLineRoutes.reject, { params: { id: line.id }, body });
      toast(t('costs.rejected'));
      onClose();
    },
  });
  return (
    <FormSheet
      danger
      title={t('costs.rejectNamed', { name: costLineTitle(line, t) })}
      subtitle={dotted(line.orderNumber, formats.money(line.amount))}
      submitLabel={t('costs.reject')}
      form={form}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="reason"
        label={t('field.reason')}
        hint={t(rejectionHint(line))}
      />
    </FormSheet>
  );
}

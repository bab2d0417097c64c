import {
  partRejectionSchema,
  partRequestRoutes,
  partReturnSchema,
  type PartRequest,
} from '@after-sales/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/forms';
import { finishSaving } from '@/components/master-data/record-form';
import { Button, confirm, InlineError, Row, Stack, toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { haptics } from '@/lib/haptics';

interface RequestSheetProps {
  request: PartRequest;
  onClose: () => void;
}

function RejectSheet({ request: { id, partName }, onClose }: RequestSheetProps): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: partRejectionSchema,
    defaultValues: { reason: '' },
    onSubmit: (body) =>
      api(partRequestRoutes.reject, { params: { id }, body }).then(finishSaving({ onClose }, t)),
  });
  return (
    <FormSheet
      danger
      title={t('parts.rejectTitle')}
      subtitle={partName}
      submitLabel={t('parts.reject')}
      form={form}
      onClose={onClose}
    >
      <TextField
        optional
        control={form.control}
        name="reason"
        label={t('field.reason')}
        hint={t('parts.rejectHint')}
      />
    </FormSheet>
  );
}

function ReturnSheet({ request, onClose }: RequestSheetProps): ReactElement {
  const t = useT();
  const left = request.quantity - request.returnedQuantity;
  const form = useApiForm({
    schema: partReturnSchema,
    defaultValues: { quantity: left },
    onSubmit: (body, { id }) =>
      api(partRequestRoutes.return, { params: { id: request.id }, body: { ...body, id } }).then(
        finishSaving({ onClose }, t)
      ),
  });
  return (
    <FormSheet title={t('parts.return')} subtitle={request.partName} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="quantity"
        keypad="whole"
        label={t('parts.quantity')}
        hint={t('parts.returnHint', { quantity: left, unit: request.unit })}
      />
    </FormSheet>
  );
}

/** What the store, or a dispatcher, can do next with a request that was not rejected. */
export function RequestActions({ request }: { request: PartRequest }): ReactElement {
  const t = useT();
  const issues = useCan()('part.issue');
  const approve = useApiMutation(partRequestRoutes.approve);
  const issue = useApiMutation(partRequestRoutes.issue);
  const [sheet, setSheet] = useState<'reject' | 'return'>();
  const close = (): void => setSheet(undefined);
  const { id, status, quantity, unit, partName, requesterName } = request;
  const issued = status === 'issued';

  // "Insufficient stock" is no longer true once enough has come in.
  const inStock = request.stock >= quantity;
  const forgetRefusal = issue.reset;
  useEffect(() => {
    if (inStock) forgetRefusal();
  }, [inStock, forgetRefusal]);
  const lastTried = approve.submittedAt > issue.submittedAt ? approve : issue;

  // Asking first keeps a double tap off the next request, which slides into this one's place.
  async function askAndIssue(): Promise<void> {
    const question = {
      title: t('parts.issueTitle', { quantity, unit, name: requesterName }),
      message: partName,
      confirmLabel: t('parts.issue'),
    };
    if (!(await confirm(question))) return;
    await issue.mutateAsync({ params: { id } });
    toast(t('partRequest.issued'));
  }

  return (
    <Stack grow gap="sm" justify="center">
      {!issued && <InlineError error={lastTried.error} />}
      <Row wrap justify="flex-end">
        {!issued && (
          <Button
            compact
            variant="ghost"
            label={t('parts.reject')}
            onPress={() => setSheet('reject')}
          />
        )}
        {status === 'requested' && (
          <Button
            compact
            variant="outline"
            label={t('parts.approve')}
            loading={approve.isPending}
            onPress={() => approve.mutate({ params: { id } })}
          />
        )}
        {issues && !issued && (
          <Button
            compact
            variant="outline"
            label={t('parts.issue')}
            loading={issue.isPending}
            onPress={() => void askAndIssue().catch(haptics.error)}
          />
        )}
        {issues && issued && request.returnedQuantity < quantity && (
          <Button
            compact
            variant="ghost"
            icon="arrow-undo-outline"
            label={t('parts.return')}
            onPress={() => setSheet('return')}
          />
        )}
      </Row>
      {sheet === 'reject' && <RejectSheet request={request} onClose={close} />}
      {sheet === 'return' && <ReturnSheet request={request} onClose={close} />}
    </Stack>
  );
}

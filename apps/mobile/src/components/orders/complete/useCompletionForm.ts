import { eventInputSchemas, outcomes, type TaskReport } from '@after-sales/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { reportDraftKey } from '@/components/reports/useReport';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useCan } from '@/hooks/useCan';
import { useLocalDraft } from '@/hooks/useLocalDraft';
import { useOrderStep } from '@/hooks/useOrderStep';

const schema = eventInputSchemas.completed;

export type CompletionForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>>;

// Kept on the device under these names. Each falls back alone, so any release can read any draft.
const draftSchema = z.object({
  resolution: z.string().catch(''),
  outcome: z.enum(outcomes).catch('resolved'),
  photoKeys: z.array(z.string()).catch([]),
  faultEntryId: z.string().catch(''),
  signatureKey: z.string().catch(''),
  signerName: z.string().catch(''),
  noSignatureReason: z.string().catch(''),
});

/** Call it once the device's storage has been read. What is entered is kept there until it is sent. */
export function useCompletionForm(orderId: string, report: TaskReport | undefined): CompletionForm {
  const take = useOrderStep(orderId);
  const manages = useCan()('order.manage');
  const { text, setText, clear } = useLocalDraft(`completion.v1:${orderId}`);
  const reportDraft = useLocalDraft(reportDraftKey(orderId));
  const [saved] = useState(() => draftSchema.parse(JSON.parse(text || '{}')));
  const form = useApiForm({
    schema,
    defaultValues: { ...saved, kind: 'completed', ...(manages && { outcome: 'not_resolved' }) },
    onSubmit: async (values, { id }) => {
      await take({
        ...values,
        id,
        // The record must hold the very report that the customer read.
        report: manages ? undefined : report,
        ...(values.signatureKey ? { noSignatureReason: null } : { signerName: null }),
      });
      clear();
      reportDraft.clear();
      router.dismissTo(`/orders/${orderId}${manages ? '' : '?ask=rating'}`);
    },
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && setText(JSON.stringify(draftSchema.parse(values))),
      }),
    [subscribe, setText]
  );
  return form;
}

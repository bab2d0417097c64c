import { eventInputSchemas, outcomes, type TaskReport } from '@after-sales/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { reportDraftKey } from '@/components/reports/useReport';
import { confirm } from '@/components/ui';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useCan } from '@/hooks/useCan';
import { useLocalDraft } from '@/hooks/useLocalDraft';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import { signedDraftKey, useSignatureHolds } from './useSignatureHolds';

const schema = eventInputSchemas.completed;

export type CompletionForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>> & {
  /** There is a signature, given for the outcome, resolution and report as they now stand. */
  signed: boolean;
};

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
  const t = useT();
  const take = useOrderStep(orderId);
  const manages = useCan()('order.manage');
  const { text, setText, clear } = useLocalDraft(`completion.v1:${orderId}`);
  const reportDraft = useLocalDraft(reportDraftKey(orderId));
  const signedDraft = useLocalDraft(signedDraftKey(orderId));
  // The record must hold the very report that the customer read.
  const shownReport = manages ? undefined : report;
  const [saved] = useState(() => draftSchema.parse(JSON.parse(text || '{}')));
  const form = useApiForm({
    schema,
    defaultValues: { ...saved, kind: 'completed', ...(manages && { outcome: 'not_resolved' }) },
    onSubmit: async (values, { id }): Promise<void> => {
      if (values.signatureKey && !signed) {
        const goOn = await confirm({
          title: t('complete.unsignedTitle'),
          message: t('complete.signatureOutdated'),
          confirmLabel: t('complete.unsigned'),
          cancelLabel: t('common.keepEditing'),
        });
        if (!goOn) return;
      }
      await take({
        ...values,
        id,
        report: shownReport,
        ...(signed ? { noSignatureReason: null } : { signatureKey: null, signerName: null }),
      });
      for (const draft of [{ clear }, reportDraft, signedDraft]) draft.clear();
      router.dismissTo(`/orders/${orderId}${manages ? '' : '?ask=rating'}`);
    },
  });
  const [signatureKey, outcome, resolution] = useWatch({
    control: form.control,
    name: ['signatureKey', 'outcome', 'resolution'],
  });
  const signed: boolean = useSignatureHolds(orderId, signatureKey ?? undefined, {
    outcome,
    resolution,
    report: shownReport,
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
  return { ...form, signed };
}

import { eventInputSchemas, outcomes } from '@after-sales/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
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
export function useCompletionForm(orderId: string): CompletionForm {
  const take = useOrderStep(orderId);
  const manages = useCan()('order.manage');
  const { text, setText, clear } = useLocalDraft(`completion.v1:${orderId}`);
  const [saved] = useState(() => draftSchema.parse(JSON.parse(text || '{}')));
  const form = useApiForm({
    schema,
    defaultValues: { ...saved, kind: 'completed', ...(manages && { outcome: 'not_resolved' }) },
    onSubmit: async (values, { id }) => {
      await take({
        ...values,
        id,
        ...(values.signatureKey ? { noSignatureReason: null } : { signerName: null }),
      });
      clear();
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

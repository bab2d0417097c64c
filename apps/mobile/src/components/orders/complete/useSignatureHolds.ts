import type { Outcome, TaskReport } from '@after-sales/contract';
import { emptyReport } from '@after-sales/rules';
import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocalDraft } from '@/hooks/useLocalDraft';

interface SignedContent {
  outcome: Outcome | undefined;
  resolution: string;
  report: TaskReport | undefined;
}

export const signedDraftKey = (orderId: string): string => `signed.v1:${orderId}`;

/** What the customer reads, as JSON with sorted keys. */
function wordsOf({ outcome, resolution, report = emptyReport() }: SignedContent): string {
  const { hourMeter, finalState, fields, lists } = report;
  const rows = Object.fromEntries(
    Object.entries(report.rows).map(([key, row]) => [key, { ...row, followUpId: undefined }])
  );
  return hashKey([outcome, resolution.trim(), hourMeter, finalState, fields, lists, rows]);
}

/** Keeps on the device what each new signature was given for, and says whether that still stands. */
export function useSignatureHolds(
  orderId: string,
  signatureKey: string | undefined,
  content: SignedContent
): boolean {
  const { text: signed, setText } = useLocalDraft(signedDraftKey(orderId));
  const current = `${signatureKey} ${wordsOf(content)}`;
  const isNew = Boolean(signatureKey) && !signed.startsWith(`${signatureKey} `);
  useEffect(() => {
    if (isNew) setText(current);
  }, [isNew, current, setText]);
  return Boolean(signatureKey) && (isNew || signed === current);
}

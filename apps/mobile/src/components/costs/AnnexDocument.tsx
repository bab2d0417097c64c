import { settlementRoutes, type Annex } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, InlineError } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { openServerFile } from '@/lib/files';

interface AnnexDocumentProps {
  workOrderId: string;
  annex: Annex;
}

/** Opens the statement or note that a record's annex stands for. A note's annex has its id. */
export function AnnexDocument({ workOrderId, annex }: AnnexDocumentProps): ReactElement | null {
  const t = useT();
  const { number } = annex.content;
  const opening = useMutation({
    mutationFn: () =>
      annex.kind === 'settlement'
        ? openServerFile(
            settlementRoutes.statementPdf,
            { params: { id: workOrderId } },
            `${number}.pdf`
          )
        : openServerFile(settlementRoutes.notePdf, { params: { id: annex.id } }, `${number}.pdf`),
  });
  if (!number) return null;
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="document-text-outline"
        label={t('costNote.open', { number })}
        loading={opening.isPending}
        onPress={() => opening.mutate()}
      />
      <InlineError error={opening.error} />
    </>
  );
}

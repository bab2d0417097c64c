import { importRoutes, listExportRoutes, type ImportKind } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { toast } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { errorText } from '@/lib/api';
import { shareServerFile } from '@/lib/files';

export function useListExport(kind: ImportKind): { onPress: () => void; disabled: boolean } {
  const t = useT();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      shareServerFile(listExportRoutes[kind], {}, `${t(`import.kind.${kind}`)}.xlsx`),
    onError: (error) => toast(errorText(error, t), 'error'),
  });
  return { onPress: () => mutate(), disabled: isPending };
}

/** For a list's header. Each button shows to those who may use it. */
export function ImportExportActions({ kind }: { kind: ImportKind }): ReactElement {
  const t = useT();
  const can = useCan();
  const exporting = useListExport(kind);
  return (
    <>
      {can(importRoutes[kind].access) && (
        <HeaderAction
          icon="cloud-upload-outline"
          label={t('import.action')}
          href={`/imports?kind=${kind}`}
        />
      )}
      {can(listExportRoutes[kind].access) && (
        <HeaderAction icon="download-outline" label={t('import.export')} {...exporting} />
      )}
    </>
  );
}

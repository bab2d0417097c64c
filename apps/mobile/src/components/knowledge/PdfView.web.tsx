import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useT } from '@/hooks/useT';
import type { PdfViewProps } from './library-parts';

export function PdfView({ uri, title, onSave }: PdfViewProps): ReactElement {
  const t = useT();
  if (!navigator.pdfViewerEnabled)
    return (
      <EmptyState
        icon="document-outline"
        title={t('knowledge.noViewer')}
        action={{ label: t('knowledge.save'), icon: 'download-outline', onPress: onSave }}
      />
    );
  return <iframe src={uri} title={title} style={{ flex: 1, border: 0 }} />;
}

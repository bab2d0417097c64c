import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useT } from '@/hooks/useT';

export function PdfView({ uri, title }: { uri: string; title: string }): ReactElement {
  const t = useT();
  if (!navigator.pdfViewerEnabled)
    return <EmptyState icon="document-outline" title={t('knowledge.noViewer')} />;
  return <iframe src={uri} title={title} style={{ flex: 1, border: 0 }} />;
}

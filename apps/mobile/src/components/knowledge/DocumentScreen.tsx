import { documentRoutes, mediaRoutes, type LibraryDocument } from '@after-sales/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { StoredImage } from '@/components/media/StoredImage';
import { IconButton, toast } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useImageUri } from '@/hooks/useImageUri';
import { useT } from '@/hooks/useT';
import { errorText } from '@/lib/api';
import { shareServerFile } from '@/lib/files';
import { isPdf } from './library-parts';
import { PdfView } from './PdfView';

function StoredPdf({ fileKey, title }: LibraryDocument): ReactElement {
  return (
    <QueryState query={useImageUri(fileKey, false)}>
      {(uri) => <PdfView uri={uri} title={title} />}
    </QueryState>
  );
}

export function DocumentScreen(): ReactElement {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(documentRoutes.get, { params: { id } });
  const { data } = query;
  const share = (shown: LibraryDocument): Promise<void> =>
    shareServerFile(
      mediaRoutes.download,
      { params: { key: shown.fileKey } },
      `${shown.title}.${isPdf(shown) ? 'pdf' : 'jpg'}`
    ).catch((error: unknown) => toast(errorText(error, t), 'error'));
  return (
    <Screen
      scroll={false}
      title={data?.title ?? t('knowledge.document')}
      back="/knowledge?tab=documents"
      actions={
        data && (
          <IconButton
            icon="download-outline"
            label={t('knowledge.save')}
            onPress={() => void share(data)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(shown) =>
          isPdf(shown) ? (
            <StoredPdf {...shown} />
          ) : (
            <StoredImage fileKey={shown.fileKey} label={shown.title} />
          )
        }
      </QueryState>
    </Screen>
  );
}

import { documentRoutes, mediaRoutes, type LibraryDocument } from '@after-sales/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { StoredImage } from '@/components/media/StoredImage';
import { IconButton, toast, Touchable } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useImageUri } from '@/hooks/useImageUri';
import { useT } from '@/hooks/useT';
import { errorText } from '@/lib/api';
import { shareServerFile } from '@/lib/files';
import { isPdf } from './library-parts';
import { PdfView } from './PdfView';

function StoredPdf({
  fileKey,
  title,
  onSave,
}: LibraryDocument & { onSave: () => void }): ReactElement {
  return (
    <QueryState query={useImageUri(fileKey, false)}>
      {(uri) => <PdfView uri={uri} title={title} onSave={onSave} />}
    </QueryState>
  );
}

function StoredPicture({ fileKey, title }: LibraryDocument): ReactElement {
  const t = useT();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photo.zoomIn')}
        hoverStyle={{}}
        style={{ flex: 1 }}
        onPress={() => setEnlarged(true)}
      >
        <StoredImage fileKey={fileKey} label={title} />
      </Touchable>
      {enlarged && (
        <PhotoViewer
          startsZoomed
          album={[fileKey]}
          first={fileKey}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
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
            <StoredPdf {...shown} onSave={() => void share(shown)} />
          ) : (
            <StoredPicture {...shown} />
          )
        }
      </QueryState>
    </Screen>
  );
}

import { mediaRoutes } from '@after-sales/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { download } from '@/lib/files/download';
import { temporaryUri } from '@/lib/files/temporary-uri';
import { openWorkspace } from '@/stores/workspace.store';

async function imageUri(key: string, thumbnail: boolean): Promise<string> {
  const workspace = await openWorkspace().catch(() => null);
  const kept = await workspace?.data.files.uri(key);
  if (kept) return kept;
  const input = { params: { key }, query: { thumbnail: thumbnail || undefined } };
  return temporaryUri(await download(mediaRoutes.download, input), `${key}-${thumbnail}`);
}

/** An address to draw a stored image from: the device's copy, or else an authorised download. */
export function useImageUri(fileKey: string, thumbnail: boolean): UseQueryResult<string> {
  return useQuery({
    queryKey: ['image', fileKey, thumbnail],
    queryFn: () => imageUri(fileKey, thumbnail),
    // A key's content never changes, but a failed download is tried again on reconnecting.
    staleTime: (query) => (query.state.data ? 'static' : 0),
  });
}

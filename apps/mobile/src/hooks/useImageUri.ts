import { mediaRoutes } from '@after-sales/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { download } from '@/lib/files/download';
import { temporaryUri } from '@/lib/files/temporary-uri';
import { openWorkspace } from '@/stores/workspace.store';

async function imageUri(key: string, thumbnail: boolean, converted: boolean): Promise<string> {
  const workspace = await openWorkspace().catch(() => null);
  if (converted) await workspace?.files.upload([key]);
  const kept = !converted && (await workspace?.data.files.uri(key));
  if (kept) return kept;
  const input = { params: { key }, query: { thumbnail: thumbnail || undefined } };
  return temporaryUri(await download(mediaRoutes.download, input), `${key}-${thumbnail}`);
}

/**
 * An address to draw a stored image from: the device's copy, or else an authorised download.
 * `converted` asks for the server's JPEG of a copy that this device cannot draw.
 */
export function useImageUri(
  fileKey: string,
  thumbnail: boolean,
  converted = false
): UseQueryResult<string> {
  return useQuery({
    queryKey: ['image', fileKey, thumbnail, converted],
    queryFn: () => imageUri(fileKey, thumbnail, converted),
    // A key's content never changes, but a failed download is tried again on reconnecting.
    staleTime: (query) => (query.state.data ? 'static' : 0),
  });
}

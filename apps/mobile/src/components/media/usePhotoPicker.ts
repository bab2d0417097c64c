import type { MessageKey } from '@after-sales/locales';
import { useEffect, useRef, useState } from 'react';
import { compressPhoto } from '@/lib/files/compress-photo';
import { keepBytes } from '@/lib/files/local-files';
import { pickPhotos, type PhotoSource } from '@/lib/files/pick-photos';
import type { PickedFile } from '@/lib/picked-file.types';

interface PhotoPicker {
  add: (source: PhotoSource) => Promise<void>;
  /** How many picked photos are still being compressed. */
  preparing: number;
  problem: MessageKey | null;
}

export function usePhotoPicker(
  keys: readonly string[],
  max: number,
  onChange: (keys: string[]) => void
): PhotoPicker {
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState<MessageKey | null>(null);
  // Photos can be removed, and the form can change, while others are being compressed.
  const latest = useRef({ keys, onChange });
  useEffect(() => {
    latest.current = { keys, onChange };
  });

  async function add(source: PhotoSource): Promise<void> {
    setProblem(null);
    const room = max - keys.length;
    const picked = await pickPhotos(source, room).catch(() => setProblem('photo.unreadable'));
    if (picked === null) setProblem('photo.cameraDenied');
    if (!picked) return;
    if (picked.length > room) setProblem('photo.tooMany');
    await prepare(picked.slice(0, room));
  }

  async function prepare(files: PickedFile[]): Promise<void> {
    setPreparing(files.length);
    for (const file of files) {
      const jpeg = await compressPhoto(file).catch(() => setProblem('photo.unreadable'));
      const key = jpeg && (await keepBytes(jpeg).catch(() => setProblem('error.device_storage')));
      setPreparing((count) => count - 1);
      if (!key) continue;
      const added = [...latest.current.keys, key];
      latest.current.keys = added;
      latest.current.onChange(added);
    }
  }

  return { add, preparing, problem };
}

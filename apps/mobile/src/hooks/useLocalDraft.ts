import { useCallback, useState } from 'react';
import { openWorkspace } from '@/stores/workspace.store';
import { useLocalData, useLocalDataRead } from './useLocalData';

export interface LocalDraft {
  text: string;
  setText: (text: string) => void;
  clear: () => void;
  /** Whether `text` has been read from the device yet. */
  ready: boolean;
}

/** Text that is saved on the device as it is typed, for this user alone. */
export function useLocalDraft(key: string): LocalDraft {
  const saved = useLocalData((shelves) => shelves.drafts.get(key));
  // A field cannot wait for the disk between two keystrokes.
  const [typed, setTyped] = useState<{ key: string; text: string }>();
  const setText = useCallback(
    (text: string) => {
      setTyped({ key, text });
      openWorkspace()
        .then(({ data }) => data.write([{ shelf: 'drafts', key, value: text || undefined }]))
        // The text is still in its field, and saving it for good reports its own failure.
        .catch(() => false);
    },
    [key]
  );
  const clear = useCallback(() => setText(''), [setText]);
  const text = typed?.key === key ? typed.text : (saved ?? '');
  return { text, setText, clear, ready: useLocalDataRead() };
}

import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Touchable } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useWorkspace } from '@/hooks/useLocalData';
import { useT } from '@/hooks/useT';
import { PhotoViewer } from './PhotoViewer';
import { StoredImage } from './StoredImage';
import { TransferBubble } from './TransferBubble';

interface PhotoProps {
  fileKey: string;
  /** The side of the square, or `fill` for the whole of its parent. */
  size?: number | 'fill';
  label?: string;
  /** The photos to leaf through once it is enlarged. */
  album?: readonly string[];
}

export function Photo({ fileKey, size = 72, label, album }: PhotoProps): ReactElement {
  const t = useT();
  const files = useWorkspace()?.files;
  const [enlarged, setEnlarged] = useState(false);
  const side = size === 'fill' ? '100%' : size;
  return (
    <>
      <Touchable
        aria-label={label ?? t('photo.enlarge', { number: (album?.indexOf(fileKey) ?? 0) + 1 })}
        onPress={() => setEnlarged(true)}
        style={[styles.frame, { width: side, height: side }]}
      >
        <StoredImage fileKey={fileKey} thumbnail />
        {files && <TransferBubble fileKey={fileKey} files={files} hideSent={size !== 'fill'} />}
      </Touchable>
      {enlarged && (
        <PhotoViewer
          album={album ?? [fileKey]}
          first={fileKey}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

interface PhotoRowProps {
  fileKeys: readonly string[];
  size?: number;
}

export function PhotoRow({ fileKeys, size }: PhotoRowProps): ReactElement | null {
  if (fileKeys.length === 0) return null;
  return (
    <Row wrap>
      {fileKeys.map((key) => (
        <Photo key={key} fileKey={key} size={size} album={fileKeys} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sm, overflow: 'hidden', backgroundColor: colors.input },
});

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PickedFile } from '../picked-file.types';

export type PhotoSource = 'camera' | 'library';

/** Null when the user has denied the camera. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedFile[] | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return assets ?? [];
}

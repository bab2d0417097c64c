import { useState } from 'react';
import { bound, type InputProps } from '@/components/forms/Field';
import { PhotoSlots } from '@/components/media';
import type { FormProgress } from '@/hooks/useApiForm';

interface PhotosInputProps extends InputProps<string[]> {
  onBusyChange: (busy: boolean) => void;
}

export const PhotosField = bound<PhotosInputProps>(PhotoSlots);

/** The form's status, busy too while a photo is being prepared, so that saving cannot leave it out. */
export function useWaitForPhotos(form: FormProgress): [FormProgress, (busy: boolean) => void] {
  const [preparing, setPreparing] = useState(false);
  return [{ ...form, saving: form.saving || preparing }, setPreparing];
}

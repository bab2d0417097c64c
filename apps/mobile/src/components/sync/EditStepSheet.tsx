import { useState, type ReactElement } from 'react';
import { TextBox, useAskBeforeLeaving } from '@/components/forms';
import { PhotoSlots } from '@/components/media';
import { Button, Notice, Sheet } from '@/components/ui';
import type { Step } from '@/db/stored.schema';
import { useT } from '@/hooks/useT';
import {
  correctionsOf,
  photosOf,
  typedValuesOf,
  voidsSignature,
  type TypedField,
} from '@/lib/offline/step-content';
import { useQueueActions } from './useQueueActions';

const controls: Partial<Record<TypedField, { keypad: 'decimal' | 'text' }>> = {
  quantity: { keypad: 'decimal' },
  unitPrice: { keypad: 'decimal' },
  signerName: { keypad: 'text' },
};

interface EditStepSheetProps {
  step: Step;
  onClose: () => void;
}

export function EditStepSheet({ step, onClose }: EditStepSheetProps): ReactElement {
  const t = useT();
  const { change } = useQueueActions();
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [photos, setPhotos] = useState(photosOf(step));
  const [busy, setBusy] = useState(false);

  const save = (): void =>
    change(async (queue) => {
      await queue.retry(step, correctionsOf(step, typed, photos));
      onClose();
    });
  const dirty = Object.keys(typed).length > 0 || photos?.join() !== photosOf(step)?.join();
  const leave = useAskBeforeLeaving(dirty, onClose);

  return (
    <Sheet
      title={step.label}
      subtitle={step.refusal?.message}
      onClose={leave}
      footer={
        <>
          {voidsSignature(step, typed) && (
            <Notice tone="warning" message={t('sync.voidsSignature')} />
          )}
          <Button label={t('sync.saveAndRetry')} loading={busy} onPress={save} />
        </>
      }
    >
      {typedValuesOf(step).map(([field, value]) => (
        <TextBox
          key={field}
          label={t(`sync.field.${field}`)}
          {...(controls[field] ?? { multiline: true })}
          value={typed[field] ?? value}
          error={step.refusal?.fields?.[field]}
          onChange={(text) => setTyped({ ...typed, [field]: text })}
        />
      ))}
      {photos && <PhotoSlots value={photos} onChange={setPhotos} onBusyChange={setBusy} />}
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { PhotoSlots } from '@/components/media';
import { Button, confirm, Sheet, Stack, Text } from '@/components/ui';
import { colors, radii, sizes, space, typography } from '@/constants/theme';
import type { Step } from '@/db/stored.schema';
import { useT } from '@/hooks/useT';
import { correctionsOf, photosOf, typedValuesOf } from '@/lib/offline/step-content';
import { useQueueActions } from './useQueueActions';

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
  async function leave(): Promise<void> {
    const question = { title: t('sync.leaveEdit'), confirmLabel: t('sync.discard'), danger: true };
    if (Object.keys(typed).length === 0 || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={step.label}
      subtitle={step.refusal?.message}
      onClose={() => void leave()}
      footer={<Button label={t('sync.saveAndRetry')} loading={busy} onPress={save} />}
    >
      {typedValuesOf(step).map(([field, value]) => (
        <Stack key={field} gap="xs">
          <Text variant="monoLabel">{t(`sync.field.${field}`)}</Text>
          <TextInput
            aria-label={t(`sync.field.${field}`)}
            multiline
            value={typed[field] ?? value}
            onChangeText={(text) => setTyped({ ...typed, [field]: text })}
            style={styles.input}
          />
        </Stack>
      ))}
      {photos && <PhotoSlots value={photos} onChange={setPhotos} onBusyChange={setBusy} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: sizes.field,
    padding: space.md,
    color: colors.text,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});

import type { ReactElement } from 'react';
import { Icon, IconButton, Row, Text, Touchable, type IconName } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { fieldStyles, type FieldProps } from './Field';

interface ChosenValueProps extends FieldProps {
  shown: string | null | undefined;
  icon: IconName;
  onOpen: () => void;
  onClear: () => void;
}

/** The box of a field whose value is chosen elsewhere. An optional one can be cleared. */
export function ChosenValue({
  label,
  error,
  optional,
  shown,
  icon,
  onOpen,
  onClear,
}: ChosenValueProps): ReactElement {
  const t = useT();
  const text = shown ?? t('common.choose');
  return (
    <Row gap="xs">
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onOpen}
        style={[fieldStyles.box, fieldStyles.button, Boolean(error) && fieldStyles.marked]}
      >
        <Text grow numberOfLines={2} color={shown ? 'text' : 'muted'}>
          {text}
        </Text>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
      {optional && Boolean(shown) && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.clearNamed', { name: label })}
          onPress={onClear}
        />
      )}
    </Row>
  );
}

import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fieldStyles } from '@/components/forms/Field';
import { Icon, IconButton, Row } from '@/components/ui';
import { colors, sizes, typography } from '@/constants/theme';
import { useT } from '@/hooks/useT';

const DEBOUNCE_MS = 300;

interface SearchBoxProps {
  label: string;
  value: string | undefined;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function SearchBox({
  label,
  value = '',
  onChange,
  autoFocus,
  onSubmit,
}: SearchBoxProps): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState(value);
  const [known, setKnown] = useState(value);
  // Follows a change from outside, such as Back or clearing the filters.
  if (value !== known) {
    setKnown(value);
    if (value !== typed.trim()) setTyped(value);
  }
  const report = useEffectEvent((text: string) => text !== value && onChange(text));
  useEffect(() => {
    const timer = setTimeout(() => report(typed.trim()), typed ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Row style={[fieldStyles.box, typed !== '' && styles.clearable]}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={typed}
        maxLength={200}
        onChangeText={setTyped}
        onSubmitEditing={() => (typed.trim() === value ? onSubmit?.() : onChange(typed.trim()))}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, ellipsis]}
      />
      {typed !== '' && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.clearSearch')}
          onPress={() => setTyped('')}
        />
      )}
    </Row>
  );
}

const ellipsis: object = process.env.EXPO_OS === 'web' ? { textOverflow: 'ellipsis' } : {};

const styles = StyleSheet.create({
  clearable: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});

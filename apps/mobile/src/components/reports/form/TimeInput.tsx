import { instant } from '@after-sales/contract';
import { instantOf, wallTimeAt, type WallTime } from '@after-sales/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateInput, TextBox } from '@/components/forms';
import type { InputProps } from '@/components/forms/Field';
import { Button, Row, Stack, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useT } from '@/hooks/useT';

function wallTimeOf(value: string, timeZone: string): WallTime {
  if (instant.safeParse(value).success) return wallTimeAt(value, timeZone);
  const [date = '', time = ''] = value.split(' ');
  return { date, time };
}

/** Its value is an instant, or while that is incomplete, the two parts as they were typed. */
export function TimeInput({ label, value, error, onChange }: InputProps<string>): ReactElement {
  const t = useT();
  const { timeZone } = useAccount().organisation;
  const [typed, setTyped] = useState(() => wallTimeOf(value ?? '', timeZone));
  const change = (next: WallTime): void => {
    setTyped(next);
    onChange(instantOf(next, timeZone) ?? `${next.date} ${next.time}`);
  };
  const now = (): WallTime => wallTimeAt(new Date(), timeZone);
  return (
    <Stack role="group" aria-label={label} gap="xs">
      <Row wrap align="flex-end">
        <View style={styles.date}>
          <DateInput
            label={label}
            value={typed.date}
            onChange={(date) => change({ ...typed, date })}
          />
        </View>
        <View style={styles.time}>
          <TextBox
            label={t('taskReport.time')}
            keypad="whole"
            placeholder="hh:mm"
            maxLength={5}
            value={typed.time}
            onBlur={() => setTyped(wallTimeOf(value ?? '', timeZone))}
            onChange={(time) => change({ date: typed.date || (time && now().date), time })}
          />
        </View>
        <Button compact variant="ghost" label={t('taskReport.now')} onPress={() => change(now())} />
      </Row>
      {Boolean(error) && (
        <Text variant="small" color="error">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 }, time: { width: 80 } });

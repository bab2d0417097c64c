import { localeTags } from '@after-sales/locales';
import { fromCalendarDate } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { useLanguageStore } from '@/stores/language.store';
import type { EngineerWeek } from './useWeekPlan';

interface DayStripProps {
  week: string[];
  day: string;
  onChange: (day: string) => void;
  engineers: EngineerWeek[] | undefined;
}

export function DayStrip({ week, day, onChange, engineers = [] }: DayStripProps): ReactElement {
  const t = useT();
  const today = useToday();
  const formats = useFormats();
  const locale = localeTags[useLanguageStore((state) => state.language)];
  const orders = engineers.flatMap((engineer) => engineer.orders);
  return (
    <Row role="radiogroup" aria-label={t('agenda.day')} gap="none">
      {week.map((date) => {
        const count = orders.filter((order) => order.plannedDate === date).length;
        const local = fromCalendarDate(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === day}
            aria-label={t('agenda.dayOrders', { day: formats.date(date), count })}
            onPress={() => onChange(date)}
            style={[styles.day, date === day && styles.chosen]}
          >
            <Text variant="caption" color="secondary">
              {local.toLocaleDateString(locale, { weekday: 'short' })}
            </Text>
            <View style={[styles.circle, date === today && styles.today]}>
              <Text variant="label">{local.getDate()}</Text>
            </View>
            <Text variant="caption" color={count ? 'info' : 'muted'}>
              {count || '·'}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.md,
  },
  chosen: { borderColor: colors.outline, backgroundColor: colors.surface },
  circle: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.brand },
});

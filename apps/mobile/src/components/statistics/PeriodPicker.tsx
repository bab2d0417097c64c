import { periodQuery, type Period } from '@after-sales/contract';
import { plusDays, plusMonths } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { DateInput } from '@/components/forms';
import { Chip, ChipRow, Columns, Stack } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { usePeriodDraft } from '@/hooks/usePeriodDraft';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { useUrlFilters } from '@/hooks/useUrlFilters';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'allTime'] as const;

function presetsOn(today: string): Record<(typeof PRESETS)[number], Period> {
  const [year, month] = [today.slice(0, 4), `${today.slice(0, 7)}-01`];
  const monthFrom = (from: string): Period => ({ from, to: plusDays(plusMonths(from, 1), -1) });
  return {
    thisMonth: monthFrom(month),
    lastMonth: monthFrom(plusMonths(month, -1)),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
    allTime: {},
  };
}

/** The period in the address, by default this month. */
export function usePeriod(
  usual: (typeof PRESETS)[number] = 'thisMonth'
): [Period, (period: Period) => void] {
  const [{ from, to, allTime }, setFilters] = useUrlFilters(['from', 'to', 'allTime']);
  const presets = presetsOn(useToday());
  const given = (from ?? to ?? allTime) ? periodQuery.safeParse({ from, to }).data : undefined;
  return [
    given ?? presets[usual],
    ({ from, to }) => setFilters({ from, to, allTime: (from ?? to) ? '' : '1' }),
  ];
}

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps): ReactElement {
  const t = useT();
  const presets = presetsOn(useToday());
  const { shown, choose, inputFor } = usePeriodDraft(value, onChange);
  return (
    <Stack>
      <ChipRow role="radiogroup" label={t('stats.period')}>
        {PRESETS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`stats.${name}`)}
            selected={presets[name].from === shown.from && presets[name].to === shown.to}
            onPress={() => choose(presets[name])}
          />
        ))}
      </ChipRow>
      <Stack style={{ maxWidth: sizes.drawer }}>
        <Columns minWidth={150}>
          {(['from', 'to'] as const).map((end) => (
            <DateInput key={end} label={t(`stats.${end}`)} {...inputFor(end)} />
          ))}
        </Columns>
      </Stack>
    </Stack>
  );
}

import type { LabelledText } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { FactRow, Stack, Text } from '@/components/ui';

export function Facts({ facts }: { facts: LabelledText[] }): ReactElement[] {
  return facts.map(({ label, value, wide }) =>
    wide ? (
      <Stack key={label} gap="xs">
        <Text variant="monoLabel" color="muted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Stack>
    ) : (
      <FactRow key={label} label={label} value={value} />
    )
  );
}

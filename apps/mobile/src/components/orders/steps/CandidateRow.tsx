import type { orderRoutes, RouteReply } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { colors, radii, space, tint } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

export type Candidate = RouteReply<typeof orderRoutes.candidates>['items'][number];

interface CandidateRowProps {
  candidate: Candidate;
  best: boolean;
  current: boolean;
  selected: boolean;
  onPress: () => void;
}

export function CandidateRow({
  candidate,
  best,
  current,
  selected,
  onPress,
}: CandidateRowProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { plannedThatDay, lastServedMachineAt, declined, complainedAbout } = candidate;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        color={selected ? 'accent' : 'secondary'}
      />
      <Stack grow gap="none">
        <Row wrap>
          <Text variant="strong">{candidate.name}</Text>
          {best && !declined && !complainedAbout && (
            <Badge tone="success" label={t('dispatch.bestFit')} />
          )}
          {current && <Badge tone="info" label={t('dispatch.current')} />}
          {declined && <Badge tone="warning" label={t('attention.declined')} />}
          {complainedAbout && <Badge tone="warning" label={t('dispatch.complained')} />}
        </Row>
        <Text variant="small" color="secondary">
          {dotted(
            t('dispatch.open', { count: candidate.openOrders }),
            plannedThatDay ? t('dispatch.busy', { count: plannedThatDay }) : t('dispatch.free')
          )}
        </Text>
        {lastServedMachineAt !== null && (
          <Text variant="small" color="cyan">
            {t('dispatch.served', { date: formats.day(lastServedMachineAt) })}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: tint('accent', 0.06) },
});

import type { WarrantyState } from '@after-sales/contract';
import { warrantyOn } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';

const tones: Record<WarrantyState, Tone> = {
  in_warranty: 'success',
  expired: 'warning',
  unknown: 'slate',
};

export function WarrantyBadge({ warrantyEnd }: { warrantyEnd: string | null }): ReactElement {
  const t = useT();
  const state = warrantyOn(warrantyEnd, useToday());
  return <Badge label={t(`warranty.${state}`)} tone={tones[state]} />;
}

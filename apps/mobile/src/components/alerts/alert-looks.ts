import type { AlertGroup, AlertKind } from '@after-sales/contract';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const groupTones: Record<AlertGroup, Tone> = {
  overdue: 'error',
  soon: 'warning',
  later: 'slate',
};

export const kindIcons: Record<AlertKind, IconName> = {
  warranty: 'shield-checkmark-outline',
  maintenance: 'water-outline',
  inspection: 'eye-outline',
};

import type { Tone as ReportTone, Verdict } from '@after-sales/rules';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const reportTones: Record<ReportTone, Tone> = {
  good: 'success',
  warning: 'warning',
  bad: 'error',
  muted: 'slate',
};

export const verdictIcons: Record<Verdict, IconName> = {
  ok: 'checkmark-circle',
  adjusted: 'build',
  failed: 'close-circle',
  not_applicable: 'remove-circle-outline',
  unchecked: 'ellipse-outline',
};

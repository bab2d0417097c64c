import type { Translate } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { reachOf } from '@/lib/labels/reach';

/** What to say about a report link that customers' phones cannot open. */
export function reachWarning(
  reportUrl: string,
  t: Translate
): { title: string; message: string } | undefined {
  const reach = reachOf(reportUrl);
  if (reach === 'internet') return undefined;
  const address = reportUrl.replace(/\/m\/[^/]*$/, '');
  return { title: t(`label.${reach}Title`), message: t('label.unreachable', { address }) };
}

export function ReachNotice({ reportUrl }: { reportUrl: string }): ReactElement | null {
  const warning = reachWarning(reportUrl, useT());
  return warning ? <Notice tone="warning" {...warning} /> : null;
}

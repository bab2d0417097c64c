import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useT } from '@/hooks/useT';

export function InactiveBadge(): ReactElement {
  return <Badge label={useT()('master.inactive')} />;
}

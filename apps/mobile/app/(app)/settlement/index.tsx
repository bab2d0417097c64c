import type { ReactElement } from 'react';
import { SettlementQueues } from '@/components/settlement/SettlementQueues';

export default function SettlementScreen(): ReactElement {
  return <SettlementQueues />;
}

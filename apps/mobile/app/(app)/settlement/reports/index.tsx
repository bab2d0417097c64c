import type { ReactElement } from 'react';
import { CostReports } from '@/components/settlement/CostReports';

export default function CostReportsScreen(): ReactElement {
  return <CostReports />;
}

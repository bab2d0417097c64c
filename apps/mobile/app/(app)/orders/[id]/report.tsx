import type { ReactElement } from 'react';
import { WithOrder } from '@/components/orders/WithOrder';
import { ReportScreen } from '@/components/reports/ReportScreen';

export default function ReportRoute(): ReactElement {
  return <WithOrder screen={ReportScreen} />;
}

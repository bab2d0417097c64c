import type { ReactElement } from 'react';
import { CompleteScreen } from '@/components/orders/complete/CompleteScreen';
import { WithOrder } from '@/components/orders/WithOrder';

export default function CompleteRoute(): ReactElement {
  return <WithOrder screen={CompleteScreen} />;
}

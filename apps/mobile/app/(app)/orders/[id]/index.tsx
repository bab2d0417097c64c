import type { ReactElement } from 'react';
import { OrderDetail } from '@/components/orders/detail/OrderDetail';
import { WithOrder } from '@/components/orders/WithOrder';

export default function OrderRoute(): ReactElement {
  return <WithOrder screen={OrderDetail} />;
}

import type { Action } from '@after-sales/contract';
import type { MessageKey } from '@after-sales/locales';
import type { ComponentType } from 'react';
import { CostsTab } from '@/components/costs/CostsTab';
import { OrderPartsTab } from '@/components/parts/OrderPartsTab';
import { ReportTab } from '@/components/reports/ReportTab';
import type { LocalOrder } from '@/lib/offline/order-preview';
import type { OrderProps } from '../order.utils';
import { GeneralTab } from './GeneralTab';

interface OrderTab {
  /** Its name in the address: `/orders/[id]?tab=general`. */
  value: string;
  label: MessageKey;
  Content: ComponentType<OrderProps>;
  access: Action;
  /** For a tab that only some orders have. */
  shows?: (order: LocalOrder) => boolean;
}

export const orderTabs: OrderTab[] = [
  { value: 'general', label: 'order.tab.general', Content: GeneralTab, access: 'order.read' },
  {
    value: 'report',
    label: 'taskReport.tab',
    Content: ReportTab,
    access: 'checklist.read',
    shows: ({ status }) => status !== 'cancelled',
  },
  { value: 'parts', label: 'parts.title', Content: OrderPartsTab, access: 'part.read' },
  { value: 'costs', label: 'costs.tab', Content: CostsTab, access: 'cost.read' },
];

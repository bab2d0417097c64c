import type { OrderInput, orderInputSchema } from '@after-sales/contract';
import type { z } from 'zod';
import type { ApiForm } from '@/hooks/useApiForm';

export type NewOrderValues = z.input<typeof orderInputSchema>;
export type NewOrderForm = ApiForm<NewOrderValues, OrderInput>;

/** Whom and what the order is for. */
export interface Subject {
  customerId: string;
  customerName: string;
  machine: { id: string; serialNo: string; model: string } | null;
}

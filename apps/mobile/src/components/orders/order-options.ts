import { customerRoutes, orderTypes, type Customer } from '@after-sales/contract';
import type { Translate } from '@after-sales/locales';
import type { z } from 'zod';
import { orderTypeIcons } from '@/constants/order-looks';

export function typeOptions(t: Translate) {
  return orderTypes.map((value) => ({
    value,
    label: t(`orderType.${value}`),
    icon: orderTypeIcons[value],
  }));
}

export const customerSource = {
  route: customerRoutes.list,
  describe: ({ name, address }: Customer) => ({ title: name, hint: address }),
};

/** A value from the address: one that the schema refuses is ignored. */
export function lenient<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

import {
  costLineInputSchema,
  costQuantity,
  typedPrice,
  type CostCategory,
  type CostLine,
  type CostLineInput,
  type Payer,
  type RateKind,
} from '@after-sales/contract';
import { lineAmount } from '@after-sales/rules';
import { z } from 'zod';

/** A rate, or a line that has its own price: a travel receipt or a part. */
export type CostKind = RateKind | 'priced';

export const kindsOf: Record<CostCategory, readonly [CostKind, ...CostKind[]]> = {
  labour: ['labourHour', 'overtimeHour'],
  travel: ['kilometre', 'travelHour', 'dailyAllowance', 'priced'],
  parts: ['priced'],
};

export interface CostFormValues {
  kind: CostKind;
  partId: string;
  quantity: string;
  unitPrice: string;
  receiptKey: string;
  paidByEngineer: boolean;
  note: string;
  payer: Payer;
  payerReason: string;
}

/** What the form opens on: a line to edit, or a new one, perhaps for a visit. */
export interface CostDraft {
  category: CostCategory;
  line?: CostLine;
  visitId?: string;
  quantity?: string;
}

export function startingValues(
  { category, line, quantity }: CostDraft,
  payer: Payer
): CostFormValues {
  return {
    kind: line ? (line.rate ?? 'priced') : kindsOf[category][0],
    partId: line?.partId ?? '',
    quantity: line?.quantity ?? quantity ?? (category === 'parts' ? '1' : ''),
    unitPrice: line?.unitPrice ?? '',
    receiptKey: line?.receiptKey ?? '',
    paidByEngineer: line?.paidByEngineer ?? false,
    note: line?.note ?? '',
    payer: line?.payer ?? payer,
    payerReason: '',
  };
}

interface FormRules {
  workOrderId: string;
  draft: CostDraft;
  /** Any other payer needs a reason. */
  payer: Payer;
  needsReceipt: boolean;
  /** Whether the rate card can fill a price. */
  hasPrice: (rate: RateKind) => boolean;
}

/** The contract's own checks, and what the form asks beyond them. */
export function costFormSchema(rules: FormRules): z.ZodType<CostLineInput, CostFormValues> {
  const { category, visitId, line } = rules.draft;
  return z
    .custom<CostFormValues>()
    .transform(({ kind, ...values }): z.input<typeof costLineInputSchema> => ({
      ...values,
      // The store's quantity is fixed and not sent, so the limit on typed ones does not apply.
      quantity: line?.partRequestId ? '1' : values.quantity,
      workOrderId: rules.workOrderId,
      category,
      visitId,
      rate: kind === 'priced' ? null : kind,
    }))
    .pipe(costLineInputSchema)
    .superRefine((input, context) => {
      const refuse = (field: keyof CostFormValues, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (input.payer !== rules.payer && !input.payerReason)
        refuse('payerReason', 'validation.payerReason');
      if (input.rate && !input.unitPrice && !rules.hasPrice(input.rate))
        refuse('unitPrice', 'validation.noRate');
      if (category === 'travel' && !input.rate && rules.needsReceipt && !input.receiptKey) {
        refuse('receiptKey', 'costForm.receiptNeeded');
      }
      if (category === 'parts' && !input.partId && !input.note)
        refuse('note', 'costForm.partOrNote');
    });
}

/** The amount of what is typed so far, if it is a quantity and a price. */
export function amountOf(
  quantity: string,
  unitPrice: string | null | undefined
): string | undefined {
  const [count, each] = [
    costQuantity.safeParse(quantity).data,
    typedPrice.safeParse(unitPrice).data,
  ];
  return count && each ? lineAmount(count, each) : undefined;
}

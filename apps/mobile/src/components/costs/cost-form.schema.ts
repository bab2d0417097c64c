import {
  costLineInputSchema,
  costQuantity,
  price,
  type CostCategory,
  type CostLine,
  type CostLineInput,
  type costLineRoutes,
  type Payer,
  type RateCard,
  type RateKind,
  type RouteBody,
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

export interface FormRules {
  workOrderId: string;
  draft: CostDraft;
  /** Any other payer needs a reason. */
  payer: Payer;
  /** A manager may type any price, and needs no receipt. */
  manages: boolean;
  rates: RateCard | undefined;
  /** The list price of the part that was picked last. */
  partPrice: string | undefined;
}

type Answers = Pick<CostFormValues, 'kind' | 'partId' | 'paidByEngineer'>;

interface Questions {
  asksWhoPaid: boolean;
  asksReceipt: boolean;
  asksPrice: boolean;
  /** The price that holds unless another is typed. */
  knownPrice: string | undefined;
}

function usualPrice(
  { draft: { line }, rates, partPrice }: FormRules,
  { kind, partId }: Answers
): string | undefined {
  if (kind === 'priced') return partId ? (line?.unitPrice ?? partPrice) : undefined;
  const rate = rates?.[kind];
  return rate ? (line?.unitPrice ?? rate) : undefined;
}

/** Which fields the form shows, given the answers so far. */
export function questionsOf(rules: FormRules, answers: Answers): Questions {
  const { category, line } = rules.draft;
  const { kind, paidByEngineer } = answers;
  if (line?.partRequestId) {
    return { asksWhoPaid: false, asksReceipt: false, asksPrice: false, knownPrice: line.unitPrice };
  }
  const isTime = category === 'labour' || kind === 'travelHour';
  // A part that the engineer bought is paid back at what it cost, not at its list price.
  const asksReceipt = kind === 'priced' && (category === 'travel' || paidByEngineer);
  const knownPrice = asksReceipt ? undefined : usualPrice(rules, answers);
  return {
    asksWhoPaid: !isTime || Boolean(line?.paidByEngineer),
    asksReceipt,
    asksPrice: rules.manages || !knownPrice,
    knownPrice,
  };
}

/** An answer to a question that is no longer shown must not be saved unseen. */
function shownValues(rules: FormRules, values: CostFormValues): CostFormValues {
  const { asksWhoPaid, asksReceipt, asksPrice } = questionsOf(rules, values);
  const start = startingValues(rules.draft, rules.payer);
  return {
    ...values,
    paidByEngineer: (asksWhoPaid ? values : start).paidByEngineer,
    receiptKey: (asksReceipt ? values : start).receiptKey,
    unitPrice: (asksPrice ? values : start).unitPrice,
  };
}

/** The contract's own checks, and what the form asks beyond them. */
export function costFormSchema(rules: FormRules): z.ZodType<CostLineInput, CostFormValues> {
  const { category, visitId, line } = rules.draft;
  const start = startingValues(rules.draft, rules.payer);
  const savedWithoutReceipt = line && !line.receiptKey && questionsOf(rules, start).asksReceipt;
  const needsReceipt = !rules.manages && !savedWithoutReceipt;
  return z
    .custom<CostFormValues>()
    .transform((values) => shownValues(rules, values))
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
      const { asksReceipt, knownPrice } = questionsOf(rules, {
        kind: input.rate ?? 'priced',
        partId: input.partId ?? '',
        paidByEngineer: Boolean(input.paidByEngineer),
      });
      if (input.payer !== rules.payer && !input.payerReason)
        refuse('payerReason', 'validation.payerReason');
      if (!input.unitPrice && !knownPrice)
        refuse('unitPrice', input.rate ? 'validation.noRate' : 'validation.required');
      if (asksReceipt && needsReceipt && !input.receiptKey)
        refuse('receiptKey', 'costForm.receiptNeeded');
      if (category === 'parts' && !input.partId && !input.note)
        refuse('note', 'costForm.partOrNote');
    });
}

/**
 * An edit names the price and the payer only if it changes them. The device's copy of the line may
 * be older than a manager's correction.
 */
export function changesTo(
  line: CostLine,
  input: CostLineInput
): RouteBody<typeof costLineRoutes.update> {
  const { quantity, unitPrice, receiptKey, paidByEngineer, note, payer, payerReason } = input;
  return {
    note,
    ...(!line.partRequestId && { quantity, receiptKey, paidByEngineer }),
    ...(unitPrice !== line.unitPrice && { unitPrice }),
    ...(payer !== line.payer && { payer, payerReason }),
  };
}

/** The amount of what is typed so far, if it is a quantity and a price. */
export function amountOf(
  quantity: string,
  unitPrice: string | null | undefined
): string | undefined {
  const [count, each] = [costQuantity.safeParse(quantity).data, price.safeParse(unitPrice).data];
  return count && each ? lineAmount(count, each) : undefined;
}

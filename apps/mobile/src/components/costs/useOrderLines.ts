import {
  costLineRoutes,
  partRoutes,
  rateCardRoutes,
  routeUrl,
  type CostLine,
  type CostLineInput,
  type Order,
  type OrderCosts,
  type RateCard,
  type RouteBody,
} from '@after-sales/contract';
import { lineAmount, plainQuantity, roundMoney } from '@after-sales/rules';
import { useAccount } from '@/hooks/useAccount';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useOfflineCatalogue } from '@/hooks/useOfflineCatalogue';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { usePendingSteps, type PendingStep } from '@/hooks/usePendingSteps';
import type { WriteRoute } from '@/lib/offline/steps';

/** `waiting` marks a line that the server does not have in this form yet. */
export type ShownLine = CostLine & { waiting?: boolean };

export function useRateCard(): RateCard | undefined {
  return useOfflineQuery(rateCardRoutes.get).data;
}

// Refused steps are shown with their reason above the order's tabs.
function useWaiting<R extends WriteRoute>(route: R, orderId: string): PendingStep<R>[] {
  return usePendingSteps(route, orderId).filter(({ state }) => state === 'waiting');
}

function withChanges(line: ShownLine, changes: RouteBody<typeof costLineRoutes.update>): ShownLine {
  const quantity = plainQuantity(changes.quantity ?? line.quantity);
  const unitPrice = roundMoney(changes.unitPrice ?? line.unitPrice);
  const amount = lineAmount(quantity, unitPrice);
  const reopened = { status: 'pending', rejectionReason: null, waiting: true } as const;
  const { payer = line.payer } = changes;
  return { ...line, ...changes, payer, quantity, unitPrice, amount, ...reopened };
}

/** An order's lines with the engineer's unsent additions, edits and withdrawals laid over them. */
export function useOrderLines(order: Order, costs: OrderCosts): ShownLine[] {
  const { user } = useAccount();
  const rates = useRateCard();
  const parts = useOfflineCatalogue(partRoutes.list, { enabled: useWorksOffline() }).items;
  const additions = useWaiting(costLineRoutes.create, order.id);
  const edits = useWaiting(costLineRoutes.update, order.id);
  const withdrawals = useWaiting(costLineRoutes.withdraw, order.id);

  function preview(id: string, createdAt: string, input: CostLineInput): ShownLine {
    const { category, rate = null, partId = null, visitId = null } = input;
    const part = parts.find((candidate) => candidate.id === partId);
    const blank: ShownLine = {
      ...{ id, category, rate, partId, visitId, createdAt },
      ...{ workOrderId: order.id, orderNumber: order.number, customerName: order.customerName },
      ...{ createdBy: user.id, createdByName: user.name, decidedByName: null, decidedAt: null },
      ...{ partRequestId: null, returnOfId: null, note: null, receiptKey: null, revision: 1 },
      ...{ payer: costs.defaultPayer, payerReason: null, paidByEngineer: false },
      ...{ status: 'pending', rejectionReason: null, quantity: '0', amount: '0' },
      label: part ? `${part.code} ${part.name}` : null,
      unitPrice: part?.unitPrice ?? (rate && rates?.[rate]) ?? '0',
    };
    return withChanges(blank, input);
  }

  const added = additions
    .map(({ id, body, createdAt }) => preview(body.id ?? id, createdAt, body))
    .filter(({ id }) => !costs.lines.some((line) => line.id === id));
  return [...costs.lines, ...added].flatMap((line) => {
    const address = routeUrl(costLineRoutes.update, { params: { id: line.id } });
    if (withdrawals.some(({ path }) => path === address)) return [];
    return edits
      .filter(({ path }) => path === address)
      .reduce<ShownLine>((edited, { body }) => withChanges(edited, body), line);
  });
}

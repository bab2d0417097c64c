import type { PartRequest } from '@after-sales/contract';
import { officeRoles, permissions } from '@after-sales/rules';
import type { Actor, Context } from '../../core/context';
import { sendNotice } from '../notifications/service';

export interface LowPart {
  id: string;
  code: string;
  name: string;
  stock: number;
  minStock: number;
}

const storeRoles = permissions['part.issue'];

export function announceStockChange(ctx: Context, orgId: string, requesterId?: string): void {
  const userIds = [requesterId ?? null];
  ctx.live.publish({ orgId, roles: officeRoles, userIds }, { type: 'changed' });
}

/** One notice, however many parts have just fallen to their minimum. */
export async function noticeOfLowStock(ctx: Context, orgId: string, low: LowPart[]): Promise<void> {
  const [first] = low;
  if (!first) return;
  const alone = low.length === 1;
  await sendNotice(
    ctx,
    { orgId, roles: storeRoles },
    {
      topic: 'parts',
      partId: alone ? first.id : undefined,
      words: (t) =>
        alone
          ? {
              title: t('parts.notice.low', { name: first.name }),
              body: t('parts.notice.lowBody', { ...first }),
            }
          : {
              title: t('parts.notice.manyLow', { count: low.length }),
              body: low.map(({ code }) => code).join(', '),
            },
    }
  );
}

/** A new request goes to the store, and what becomes of it to whoever asked. */
export function noticeOfRequest(ctx: Context, actor: Actor, request: PartRequest): Promise<void> {
  const { status, quantity, unit, partName, orderNumber, rejectionReason } = request;
  const to = status === 'requested' ? { roles: storeRoles } : { userIds: [request.requesterId] };
  const details = [`${quantity} ${unit} ${partName}`, orderNumber, rejectionReason];
  return sendNotice(
    ctx,
    { orgId: actor.orgId, ...to },
    {
      topic: 'parts',
      partId: request.partId,
      workOrderId: request.workOrderId ?? undefined,
      exceptUserId: actor.id,
      words: (t) => ({
        title: t(`parts.notice.${status}`, { name: request.requesterName }),
        body: details.filter(Boolean).join(' · '),
      }),
    }
  );
}

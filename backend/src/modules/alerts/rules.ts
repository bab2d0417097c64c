import {
  alertKinds,
  type alertRoutes,
  type AlertRules,
  type RouteReply,
} from '@after-sales/contract';
import { eq, sql } from 'drizzle-orm';
import { v5 as idNamed } from 'uuid';
import type { Context } from '../../core/context';
import { alertRules } from './tables';

const DEFAULT_LEADS: AlertRules = { warranty: 30, maintenance: 30, inspection: 30 };

export async function readRules(ctx: Context, orgId: string): Promise<AlertRules> {
  const rules = { ...DEFAULT_LEADS };
  const saved = await ctx.db.select().from(alertRules).where(eq(alertRules.orgId, orgId));
  for (const { kind, leadDays } of saved) rules[kind] = leadDays;
  return rules;
}

export async function listRules(
  ctx: Context,
  orgId: string
): Promise<RouteReply<typeof alertRoutes.rules>> {
  const leads = await readRules(ctx, orgId);
  const items = alertKinds.map((kind) => ({
    id: idNamed(kind, orgId),
    orgId,
    kind,
    leadDays: leads[kind],
  }));
  return { ...leads, items };
}

export async function saveRules(
  ctx: Context,
  orgId: string,
  changes: Partial<AlertRules>
): Promise<void> {
  const rows = alertKinds.flatMap((kind) => {
    const leadDays = changes[kind];
    return leadDays === undefined ? [] : [{ orgId, kind, leadDays }];
  });
  if (rows.length === 0) return;
  await ctx.db
    .insert(alertRules)
    .values(rows)
    .onConflictDoUpdate({
      target: [alertRules.orgId, alertRules.kind],
      set: { leadDays: sql`excluded.lead_days` },
    });
}

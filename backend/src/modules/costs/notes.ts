import type { CostNote, RouteBody, settlementRoutes } from '@after-sales/contract';
import { balanceOf, can, exceeds, negated } from '@after-sales/rules';
import { and, eq } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { ownedRow } from '../../core/database/owned-rows';
import { found, invalidField, Refusal } from '../../core/errors';
import { newId } from '../../core/tokens';
import { lockOrder, markChanged, nextNumber } from '../orders/service';
import { addAnnex } from '../records/service';
import { costLines, costNotes } from './tables';

type NoteInput = RouteBody<typeof settlementRoutes.addNote>;

const prefixes = { credit: 'CN', debit: 'DN' };

export function notesOf(ctx: Context, workOrderId: string): Promise<CostNote[]> {
  return ctx.db
    .select()
    .from(costNotes)
    .where(eq(costNotes.workOrderId, workOrderId))
    .orderBy(costNotes.issuedAt, costNotes.id);
}

/** Customers never learn of a note on the company's own account. */
export async function getNote(ctx: Context, actor: Actor, id: string): Promise<CostNote> {
  const onTheirAccount = can(actor.role, 'cost.read') ? undefined : eq(costNotes.payer, 'customer');
  return found(
    await ctx.db
      .select()
      .from(costNotes)
      .where(and(ownedRow(costNotes, actor, id), onTheirAccount))
  );
}

/** What a payer still carries in a category of a settled order. */
export async function creditLimit(
  ctx: Context,
  account: Pick<NoteInput, 'workOrderId' | 'payer' | 'category'>
): Promise<string> {
  const lines = await ctx.db
    .select()
    .from(costLines)
    .where(and(eq(costLines.workOrderId, account.workOrderId), eq(costLines.status, 'approved')));
  return balanceOf([...lines, ...(await notesOf(ctx, account.workOrderId))], account);
}

/** The caller holds the order's lock. */
export async function issueNote(ctx: Context, actor: Actor, input: NoteInput): Promise<CostNote> {
  const note = found(
    await ctx.db
      .insert(costNotes)
      .values({
        ...input,
        id: input.id ?? newId(),
        orgId: actor.orgId,
        number: await nextNumber(ctx, actor, prefixes[input.kind]),
        amount: input.kind === 'credit' ? negated(input.amount) : input.amount,
        issuedByName: actor.name,
        issuedAt: ctx.now().toISOString(),
      })
      .onConflictDoNothing()
      .returning(),
    'id_taken'
  );
  const { number, reason, amount } = note;
  await addAnnex(ctx, actor, {
    id: note.id,
    workOrderId: note.workOrderId,
    kind: `${note.kind}_note`,
    ...(note.payer === 'customer'
      ? { shared: { number, reason, customerPays: amount } }
      : { internal: { number, reason, companyBears: amount } }),
  });
  return note;
}

export function addNote(ctx: Context, actor: Actor, input: NoteInput): Promise<CostNote> {
  return ctx.transaction(async () => {
    const order = await lockOrder(ctx, actor, input.workOrderId);
    const [earlier] = input.id
      ? await ctx.db
          .select()
          .from(costNotes)
          .where(ownedRow(costNotes, actor, input.id))
      : [];
    if (earlier) return earlier;
    if (order.status !== 'settled') throw new Refusal('blocked_transition');
    if (input.kind === 'credit' && exceeds(input.amount, await creditLimit(ctx, input))) {
      throw invalidField('amount', 'validation.creditTooLarge');
    }
    const note = await issueNote(ctx, actor, input);
    await markChanged(ctx, order);
    return note;
  });
}

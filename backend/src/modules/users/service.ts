import type { Page, Role, RouteBody, RouteQuery, User, userRoutes } from '@after-sales/contract';
import { can } from '@after-sales/rules';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { containsText, filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { takeTurn } from '../../core/database/turns';
import {
  deleteOwned,
  insertOnce,
  ownedRow,
  requireReference,
  updateOwned,
} from '../../core/database/owned-rows';
import { found, invalidField, Refusal } from '../../core/errors';
import { createHook } from '../../core/hooks';
import { customers } from '../customers/tables';
import { users } from './tables';

/** Runs after an administrator or dispatcher changed an account, in the same transaction. */
export const userChanged = createHook<{ before: User; user: User }>();

/** Who makes a change; the first administrator is made by nobody but the setup code. */
type Editor = Pick<Actor, 'orgId' | 'role' | 'language'>;

const columns = { ...getTableColumns(users), customerName: customers.name };

export async function listUsers(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof userRoutes.list>
): Promise<Page<User>> {
  const page = keyset(query, users.id, { name: users.name, email: users.email, role: users.role });
  const rows = await ctx.db
    .select({ ...columns, ...page.key })
    .from(users)
    .leftJoin(customers, eq(customers.id, users.customerId))
    .where(
      and(
        eq(users.orgId, actor.orgId),
        filterBy(users.role, query.role),
        filterBy(users.customerId, query.customerId),
        filterBy(users.active, query.active),
        containsText(users.search, query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getUser(ctx: Context, owner: { orgId: string }, id: string): Promise<User> {
  return found(
    await ctx.db
      .select(columns)
      .from(users)
      .leftJoin(customers, eq(customers.id, users.customerId))
      .where(ownedRow(users, owner, id))
  );
}

function requireRightOver(editor: Editor, role: Role): void {
  if (role !== 'customer' && !can(editor.role, 'user.administer')) throw new Refusal('forbidden');
}

/** A customer's account names its customer, and no other account does. */
async function customerIdFor(
  ctx: Context,
  editor: Editor,
  { role, customerId }: { role: Role; customerId?: string | null }
): Promise<string | null> {
  requireRightOver(editor, role);
  if (role !== 'customer') return null;
  if (!customerId) throw invalidField('customerId', 'validation.required');
  await requireReference(ctx, customers, editor, 'customerId', customerId);
  return customerId;
}

export async function createUser(
  ctx: Context,
  editor: Editor,
  input: RouteBody<typeof userRoutes.create>
): Promise<User> {
  const { id } = await insertOnce(ctx, users, {
    ...input,
    language: input.language ?? editor.language,
    customerId: await customerIdFor(ctx, editor, input),
    orgId: editor.orgId,
  });
  return getUser(ctx, editor, id);
}

/** Changes to accounts take turns, so that two administrators cannot remove each other at once. */
async function lockAccount(
  ctx: Context,
  actor: Actor,
  id: string,
  after: Partial<Pick<User, 'role' | 'active'>>
): Promise<User> {
  const { orgId } = actor;
  await takeTurn(ctx, `accounts ${orgId}`);
  const before = await getUser(ctx, actor, id);
  requireRightOver(actor, before.role);
  if (administers(before) && !administers({ ...before, ...after })) {
    const administrators = and(eq(users.orgId, orgId), eq(users.role, 'admin'), users.active);
    if ((await ctx.db.$count(users, administrators)) === 1) throw new Refusal('last_administrator');
  }
  ctx.live.disconnect({ orgId, userIds: [id] });
  return before;
}

const administers = ({ role, active }: User): boolean => role === 'admin' && active;

export function updateUser(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: RouteBody<typeof userRoutes.update>
): Promise<User> {
  return ctx.transaction(async () => {
    const before = await lockAccount(ctx, actor, id, changes);
    const customerId = await customerIdFor(ctx, actor, { ...before, ...changes });
    await updateOwned(ctx, users, actor, id, { ...changes, customerId });
    const user = await getUser(ctx, actor, id);
    await userChanged.run(ctx, { before, user });
    return user;
  });
}

export function deleteUser(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.transaction(async () => {
    await lockAccount(ctx, actor, id, { active: false });
    await deleteOwned(ctx, users, actor, id);
  });
}

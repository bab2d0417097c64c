import { roles, type Action, type Role } from '@after-sales/contract';

const admins = ['admin'] as const;
const managers = [...admins, 'dispatcher'] as const;
const service = [...managers, 'engineer'] as const;
const office = [...managers, 'storekeeper'] as const;
const staff = [...service, 'storekeeper'] as const;

export const managerRoles: readonly Role[] = managers;
/** Those who see every order of the organisation. */
export const officeRoles: readonly Role[] = office;

/** Who may do what. Routes and screens both read it; which rows a role sees is up to each query. */
export const permissions: Record<Action, readonly Role[]> = {
  'account.use': roles,
  'organisation.edit': admins,
  'user.read': managers,
  /** Without `user.administer`, only for customers' sign-in accounts. */
  'user.edit': managers,
  'user.administer': admins,
  'customer.read': managers,
  'customer.edit': managers,
  'equipment.read': [...service, 'customer'],
  'equipment.edit': managers,
  'order.read': roles,
  'order.create': service,
  'order.act': [...service, 'customer'],
  'order.manage': managers,
  'order.work': ['engineer'],
  'order.rate': ['customer'],
  'order.seeInternal': staff,
  'media.upload': staff,
  'checklist.read': service,
  'checklist.edit': admins,
  'record.read': [...service, 'customer'],
  'record.correct': managers,
  'cost.read': service,
  'cost.add': service,
  'cost.decide': managers,
  'rateCard.edit': admins,
  'part.read': staff,
  'part.edit': ['admin', 'storekeeper'],
  'part.request': staff,
  'part.decide': office,
  'part.issue': ['admin', 'storekeeper'],
  'stock.read': office,
  'alert.manage': managers,
  'alertRule.edit': admins,
  'stats.read': managers,
  'knowledge.read': staff,
  'knowledge.add': service,
  'knowledge.edit': managers,
  'backup.manage': admins,
};

export function can(role: Role, action: Action): boolean {
  return permissions[action].includes(role);
}

import type { Action, Role } from '@after-sales/contract';
import type { MessageKey } from '@after-sales/locales';
import { can } from '@after-sales/rules';
import type { IconName } from '@/components/ui';

export const menuGroups = ['service', 'business', 'data', 'personal'] as const;

export interface Destination {
  href: string;
  label: MessageKey;
  icon: IconName;
  action: Action;
  /** With no group it is guarded, but listed in no menu. */
  group?: (typeof menuGroups)[number] | 'settings';
}

type Row = [string, MessageKey, IconName, Action, Destination['group']?];

const rows: Row[] = [
  ['/', 'nav.home', 'home-outline', 'account.use', 'service'],
  ['/orders', 'nav.orders', 'clipboard-outline', 'order.read', 'service'],
  ['/orders/new', 'nav.newOrder', 'add', 'order.manage'],
  ['/orders/*/report', 'nav.orders', 'clipboard-outline', 'checklist.read'],
  ['/orders/*/complete', 'nav.orders', 'clipboard-outline', 'checklist.read'],
  ['/board', 'nav.board', 'albums-outline', 'order.manage', 'service'],
  ['/agenda', 'nav.agenda', 'calendar-outline', 'order.manage', 'service'],
  ['/alerts', 'nav.alerts', 'alarm-outline', 'alert.manage', 'service'],
  ['/records', 'nav.records', 'archive-outline', 'record.read', 'business'],
  ['/settlement', 'nav.settlement', 'wallet-outline', 'cost.decide', 'business'],
  ['/parts', 'nav.parts', 'cube-outline', 'part.read', 'business'],
  ['/statistics', 'nav.statistics', 'bar-chart-outline', 'stats.read', 'business'],
  ['/knowledge', 'nav.knowledge', 'book-outline', 'knowledge.read', 'business'],
  ['/customers', 'nav.customers', 'business-outline', 'customer.read', 'data'],
  ['/equipment', 'nav.equipment', 'hardware-chip-outline', 'equipment.read', 'data'],
  ['/staff', 'nav.staff', 'people-outline', 'user.read', 'data'],
  ['/imports', 'nav.imports', 'cloud-upload-outline', 'stock.read'],
  ['/search', 'nav.search', 'search-outline', 'order.read', 'personal'],
  ['/notifications', 'nav.notifications', 'notifications-outline', 'account.use', 'personal'],
  ['/sync', 'nav.sync', 'sync-outline', 'order.work', 'personal'],
  ['/settings', 'nav.settings', 'settings-outline', 'account.use', 'personal'],
  ['/settings/checklists', 'nav.checklists', 'list-outline', 'checklist.edit', 'settings'],
  ['/settings/rates', 'nav.rates', 'pricetags-outline', 'rateCard.edit', 'settings'],
  ['/settings/alert-rules', 'nav.alertRules', 'alarm-outline', 'alertRule.edit', 'settings'],
  ['/settings/backups', 'nav.backups', 'save-outline', 'backup.manage', 'settings'],
  ['/more', 'nav.more', 'grid-outline', 'account.use'],
];

const destinations = rows.map(([href, label, icon, action, group]): Destination => ({
  href,
  label,
  icon,
  action,
  group,
}));

const thirdTab: Record<Role, string> = {
  admin: '/agenda',
  dispatcher: '/agenda',
  engineer: '/knowledge',
  storekeeper: '/parts',
  customer: '/equipment',
};

export function tabsOf(role: Role): Destination[] {
  const hrefs = ['/', '/orders', thirdTab[role], '/more'];
  return destinations.filter(({ href }) => hrefs.includes(href));
}

export function menuOf(role: Role, group: Destination['group']): Destination[] {
  return destinations.filter((item) => item.group === group && can(role, item.action));
}

export function isWithin(pathname: string, href: string): boolean {
  return pathname === href || pathname.startsWith(`${href}/`);
}

export function mayOpen(role: Role, pathname: string): boolean {
  const path = pathname.replace(/^\/orders\/[^/]+\//, '/orders/*/');
  return destinations.every(({ href, action }) => !isWithin(path, href) || can(role, action));
}

import type { Catalogue } from '../catalogue';

export const alertMessages = {
  'alertKind.warranty': ['Warranty', '保修到期'],
  'alertKind.maintenance': ['Maintenance', '保养'],
  'alertKind.inspection': ['Inspection', '巡检'],
  'alerts.digest_one': ['{{count}} new service alert', '{{count}} 条新的服务提醒'],
  'alerts.digest_other': ['{{count}} new service alerts', '{{count}} 条新的服务提醒'],
} as const satisfies Catalogue;

import type { Catalogue } from '../catalogue';

export const alertMessages = {
  'alertKind.warranty': ['Warranty', '保修到期'],
  'alertKind.maintenance': ['Maintenance', '保养'],
  'alertKind.inspection': ['Inspection', '巡检'],
  'alerts.digest_one': ['{{count}} new service alert', '{{count}} 条新的服务提醒'],
  'alerts.digest_other': ['{{count}} new service alerts', '{{count}} 条新的服务提醒'],

  'alerts.group.overdue': ['Overdue', '已逾期'],
  'alerts.group.soon': ['Due within 30 days', '30 天内到期'],
  'alerts.group.later': ['Later', '更晚到期'],
  'alerts.tile.overdue': ['Past their date', '已过到期日'],
  'alerts.tile.soon': ['Within 30 days', '30 天内到期'],
  'alerts.today': ['today', '今天'],
  'alerts.daysAgo_one': ['yesterday', '{{count}} 天前'],
  'alerts.daysAgo_other': ['{{count}} days ago', '{{count}} 天前'],
  'alerts.inDays_one': ['tomorrow', '{{count}} 天后'],
  'alerts.inDays_other': ['in {{count}} days', '{{count}} 天后'],
  'alerts.todays': ["Today's alerts", '今日提醒'],
  'alerts.noneToday': ['No alert opened or falls due today.', '今天没有新增或到期的提醒。'],
  'alerts.empty': ['Nothing is due', '暂无到期事项'],
  'alerts.emptyHint': [
    "Alerts come from each machine's warranty end and its maintenance and inspection intervals.",
    '提醒依据每台设备的保修到期日以及保养、巡检周期生成。',
  ],
  'alerts.toMachines': ["Enter machines' dates", '填写设备日期'],
  'alerts.checkNow': ['Check now', '立即检查'],

  'alerts.createOrder': ['Create order', '创建工单'],
  'alerts.work.warranty': [
    'Service at the end of the warranty ({{date}})',
    '保修到期保养（{{date}}）',
  ],
  'alerts.work.maintenance': ['Maintenance due on {{date}}', '{{date}}到期的定期保养'],
  'alerts.work.inspection': ['Patrol inspection due on {{date}}', '{{date}}到期的定期巡检'],

  'alerts.dismiss': ['Dismiss', '忽略'],
  'alerts.dismissAll': ['Dismiss all', '全部忽略'],
  'alerts.dismissTicked': ['Dismiss {{count}} selected', '忽略所选 {{count}} 条'],
  'alerts.dismissTitle_one': ['Dismiss this alert?', '忽略 {{count}} 条提醒？'],
  'alerts.dismissTitle_other': ['Dismiss {{count}} alerts?', '忽略 {{count}} 条提醒？'],
  'alerts.dismissGroupTitle': ['Dismiss all under “{{group}}”?', '忽略“{{group}}”下的全部提醒？'],
  'alerts.dismissHint': [
    'A dismissed alert does not return for the same due date.',
    '忽略后，同一到期日不会再次提醒。',
  ],
  'alerts.dismissGroupHint': [
    'Those with a planned order, or outside your search and filters, stay.',
    '已安排工单的，以及不在当前搜索和筛选范围内的提醒将保留。',
  ],
  'alerts.dismissed_one': ['{{count}} alert dismissed', '已忽略 {{count}} 条提醒'],
  'alerts.dismissed_other': ['{{count}} alerts dismissed', '已忽略 {{count}} 条提醒'],

  'alerts.rulesHint': [
    'How early each kind of alert opens. Saving applies this to every machine at once.',
    '各类提醒提前多少天生成。保存后立即对所有设备生效。',
  ],
  'alerts.lead.warranty': ['Days before the warranty ends', '保修到期前天数'],
  'alerts.lead.maintenance': ['Days before maintenance is due', '保养到期前天数'],
  'alerts.lead.inspection': ['Days before an inspection is due', '巡检到期前天数'],
} as const satisfies Catalogue;

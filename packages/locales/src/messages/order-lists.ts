import type { Catalogue } from '../catalogue';

/** Where orders are found and made: homes, the list, the wizard, the board, the agenda, search. */
export const orderListMessages = {
  'orders.title': ['Work orders', '工单'],
  'orders.mine': ['My orders', '我的工单'],
  'orders.new': ['New order', '新建工单'],
  'orders.searchHint': ['Number, serial, customer or phone', '工单号、出厂编号、客户或电话'],
  'orders.open': ['Open', '在办'],
  'orders.filters': ['Filters', '筛选'],
  'orders.seeAll': ['See all', '查看全部'],
  'orders.empty': ['No open orders', '暂无在办工单'],
  'orders.empty.staff': [
    "A report from a machine's QR code appears here at once.",
    '客户扫码报修后，工单会立即显示在这里。',
  ],
  'orders.empty.engineer': [
    'Orders appear here as soon as they are dispatched to you.',
    '派给您的工单会立即显示在这里。',
  ],
  'orders.empty.customer': [
    'To report a fault, scan the QR code on the machine.',
    '如需报修，请扫描设备上的二维码。',
  ],
  'orders.onDevice': [
    'No connection: showing the orders kept on this device.',
    '网络未连接：仅显示本机保存的工单。',
  ],
  'orders.toRate': ['Waiting for your rating', '待您评价'],

  'newOrder.step.machine': ['Machine', '设备'],
  'newOrder.step.work': ['Work', '任务'],
  'newOrder.step.review': ['Review', '确认'],
  'newOrder.scan': ['Scan its QR code', '扫描设备二维码'],
  'newOrder.findHint': ['serial, model or customer', '出厂编号、型号或客户'],
  'newOrder.cameraDenied': [
    'The camera cannot be used. Search by serial number instead.',
    '无法使用相机，请按出厂编号搜索。',
  ],
  'newOrder.noMachine': ['Training or complaint, no machine', '培训或投诉（不涉及设备）'],
  'newOrder.change': ['Change', '更换'],
  'newOrder.alreadyOpen': ['This machine already has open orders', '该设备已有在办工单'],
  'newOrder.contactHint': [
    "If empty, the customer's usual contact.",
    '留空则使用客户的默认联系人。',
  ],
  'newOrder.dueHint': ['If empty, {{date}}, by its urgency.', '留空则按紧急程度定为 {{date}}。'],
  'newOrder.usualContact': ["The customer's usual contact", '客户默认联系人'],
  'newOrder.create': ['Create order', '创建工单'],
  'newOrder.created': ['{{number}} created', '已创建 {{number}}'],

  'home.morning': ['Good morning', '早上好'],
  'home.afternoon': ['Good afternoon', '下午好'],
  'home.evening': ['Good evening', '晚上好'],
  'home.openJobs': ['Open jobs', '在办工单'],
  'home.dueToday': ['Due by today', '今日到期'],
  'home.nextJob': ['Next job', '下一单'],
  'home.currentJob': ['Under way', '进行中'],
  'home.toAccept': ['To accept', '待接单'],
  'home.doneToday': ['Done today', '今日完工'],
  'home.queue': ['My queue', '我的任务'],
  'home.unassigned': ['Unassigned', '待派工'],
  'home.queueEmpty': ['Nothing to dispatch', '暂无待派工单'],
  'home.attention': ['Needs attention', '需要关注'],
  'home.allWell': [
    'No dispatched order is late, urgent or stuck.',
    '已派工单中没有逾期、紧急或受阻的。',
  ],
  'home.byStatus': ['Open orders', '在办工单'],
  'home.more': ['{{count}} more', '还有 {{count}} 单'],
  'home.recent': ['Recently finished', '最近完工'],

  'board.title': ['Board', '看板'],
  'board.hint': [
    'Press D to dispatch the first new order, ↑ ↓ to choose, Enter to send.',
    '按 D 派发第一张新工单，↑ ↓ 选择工程师，回车确认。',
  ],
  'board.empty': ['No orders', '暂无工单'],

  'agenda.title': ['Agenda', '日程'],
  'agenda.previous': ['Previous week', '上一周'],
  'agenda.next': ['Next week', '下一周'],
  'agenda.day': ['Day', '日期'],
  'agenda.dayOrders': ['{{day}}, planned: {{count}}', '{{day}}，已排 {{count}} 单'],
  'agenda.nothingPlanned': ['Nothing is planned for this day.', '当天暂无安排。'],
  'agenda.free': ['Free: {{names}}', '空闲：{{names}}'],
  'agenda.planned': ['{{count}} planned', '已排 {{count}} 单'],

  'search.recent': ['Recent searches', '最近搜索'],
  'search.prompt': ['Find anything', '全局搜索'],
  'search.promptHint': [
    'Type at least two characters of an order number, a serial number, a customer or a phone number.',
    '请输入工单号、出厂编号、客户或电话号码，至少两个字符。',
  ],
  'search.machines': ['Machines', '设备'],
  'search.customers': ['Customers', '客户'],
} as const satisfies Catalogue;

import type { Catalogue } from '../catalogue';

export const statisticsMessages = {
  'stats.validation.range': ['The end is before the start.', '结束日期早于开始日期。'],

  'stats.period': ['Period', '时间范围'],
  'stats.from': ['From', '开始日期'],
  'stats.to': ['To', '结束日期'],
  'stats.thisMonth': ['This month', '本月'],
  'stats.lastMonth': ['Last month', '上月'],
  'stats.thisYear': ['This year', '今年'],
  'stats.allTime': ['All time', '全部'],
  'stats.basis': ['By completion date', '按完工日期统计'],
  'stats.nothing': [
    'Nothing in this period. Try a longer one.',
    '该时间范围内没有数据，请扩大范围。',
  ],

  'stats.workload': ['Orders per engineer', '工程师工作量'],
  'stats.byModel': ['Repairs per model', '各型号维修次数'],
  'stats.byFaultType': ['Repairs per fault type', '各故障类型维修次数'],
  'stats.noFaultType': ['Not stated', '未填写'],
  'stats.costs': ['Costs by category', '各类费用'],

  'stats.responseSeconds': ['Response time', '响应时间'],
  'stats.responseSecondsHint': ['Report to check-in', '报修至签到'],
  'stats.repairSeconds': ['Time to repair', '修复时间'],
  'stats.repairSecondsHint': ['Report to fix', '报修至修复'],
  'stats.firstTimeFix': ['First-time fix rate', '一次修复率'],
  'stats.firstTimeFixHint': ['Fixed in one visit', '一次上门即修复'],
  'stats.rating': ['Average rating', '平均评分'],
  'stats.ratingHint': ['Out of 5', '满分 5 分'],
  'stats.orders_one': ['{{count}} order', '{{count}} 张工单'],
  'stats.orders_other': ['{{count}} orders', '{{count}} 张工单'],
  'stats.minutes': ['{{value}} min', '{{value}} 分钟'],
  'stats.hours': ['{{value}} h', '{{value}} 小时'],
  'stats.days': ['{{value}} days', '{{value}} 天'],
} as const satisfies Catalogue;

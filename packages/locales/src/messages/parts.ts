import type { Catalogue } from '../catalogue';

export const partMessages = {
  'parts.validation.notZero': ['Enter a number other than 0.', '数量不能为 0。'],
  'parts.validation.receiptAdds': [
    'A receipt adds stock. Use an adjustment to lower it.',
    '入库只能增加库存，减少库存请使用调整。',
  ],
  'parts.validation.ownBranch': [
    'A category cannot go inside itself.',
    '分类不能移到自身或其下级分类中。',
  ],
  'stats.validation.range': ['The end is before the start.', '结束日期早于开始日期。'],

  'parts.notice.low': ['Low stock: {{name}}', '库存偏低：{{name}}'],
  'parts.notice.lowBody': [
    '{{code}} is down to {{stock}}; its minimum is {{minStock}}.',
    '{{code}} 仅剩 {{stock}}，最低库存为 {{minStock}}。',
  ],
  'parts.notice.manyLow': ['Low stock: {{count}} parts', '{{count}} 种配件库存偏低'],
  'parts.notice.requested': ['{{name}} requests a part', '{{name}} 申领配件'],
  'parts.notice.approved': ['Your part request was approved', '您的配件申领已批准'],
  'parts.notice.rejected': ['Your part request was rejected', '您的配件申领已驳回'],
  'parts.notice.issued': ['Your part was issued', '您申领的配件已出库'],
} as const satisfies Catalogue;

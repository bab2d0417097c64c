import type { Catalogue } from '../catalogue';

/** The words of cost lines, statements and exports, shared by the server and the app. */
export const costMessages = {
  'payer.customer': ['Customer', '客户'],
  'payer.warranty': ['Warranty', '保修'],
  'payer.contract': ['Contract', '合同'],
  'payer.goodwill': ['Goodwill', '优惠减免'],

  'costStatus.pending': ['Pending', '待审核'],
  'costStatus.approved': ['Approved', '已批准'],
  'costStatus.rejected': ['Rejected', '已驳回'],

  'rate.labourHour': ['Working time', '工时'],
  'rate.overtimeHour': ['Overtime', '加班工时'],
  'rate.travelHour': ['Travel time', '路途工时'],
  'rate.kilometre': ['Distance', '里程'],
  'rate.dailyAllowance': ['Daily allowance', '出差补贴'],
  'rateUnit.labourHour': ['h', '小时'],
  'rateUnit.overtimeHour': ['h', '小时'],
  'rateUnit.travelHour': ['h', '小时'],
  'rateUnit.kilometre': ['km', '公里'],
  'rateUnit.dailyAllowance': ['d', '天'],

  'cost.receipt': ['Receipt', '票据'],
  'cost.expense': ['Travel expense', '差旅费'],
  'cost.returned': ['Returned: {{part}}', '退库：{{part}}'],
  'cost.returnedAfterSettlement': [
    'Returned: {{quantity}} × {{part}}',
    '退库：{{quantity}} × {{part}}',
  ],
  'cost.item': ['Item', '项目'],
  'cost.category': ['Category', '类别'],
  'cost.quantity': ['Quantity', '数量'],
  'cost.unitPrice': ['Unit price', '单价'],
  'cost.amount': ['Amount', '金额'],
  'cost.note': ['Note', '备注'],
  'cost.payer': ['Payer', '承担方'],
  'cost.currency': ['Currency', '币种'],
  'cost.total': ['Total', '合计'],
  'cost.customerPays': ['Customer pays', '客户支付'],
  'cost.companyBears': ['Company bears', '公司承担'],
  'cost.paidByEngineer': ['Paid by the engineer', '工程师垫付'],
  'cost.lineId': ['Line id', '明细编号'],
  'cost.orderId': ['Order id', '工单编号'],
  'cost.document': ['Document', '单据号'],
  'cost.completed': ['Completed', '完工日期'],
  'cost.ageDays': ['Age in days', '账龄（天）'],
  'cost.pendingLines': ['Lines to decide', '待审核明细'],

  'statement.title': ['Statement', '结算单'],
  'statement.customerCopy': ["Customer's copy", '客户联'],
  'statement.internalCopy': ['Internal copy', '内部联'],
  'statement.issuedBy': ['Issued by', '经办人'],
  'statement.charges': ['Charges', '费用明细'],
  'statement.noCharges': ['Nothing is charged for this order.', '本工单不收取费用。'],
  'statement.rejected': ['Rejected lines, not counted', '已驳回明细（不计入合计）'],
  'statement.amountDue': ['Amount due', '应付金额'],
  'statement.notInvoice': ['This document is not a tax invoice.', '本单据不作为税务发票。'],
  'costNote.credit': ['Credit note', '冲减单'],
  'costNote.debit': ['Debit note', '补收单'],
  'costNote.corrects': ['Correction to statement {{number}}', '对结算单 {{number}} 的更正'],

  'costReport.customers': ['Customer statement', '客户对账单'],
  'costReport.reimbursements': ['Engineer reimbursements', '工程师报销'],
  'costReport.warranty': ['Warranty cost by model', '各型号保修成本'],
  'costReport.unsettled': ['Unsettled orders by age', '未结算工单账龄'],
  'costReport.ageBand': ['{{band}} days', '{{band}} 天'],
  'costReport.noMachine': ['No machine', '无设备'],

  'notice.costRejected': ['A cost on {{number}} was rejected', '{{number}} 的一项费用被驳回'],

  'validation.thousands': [
    'Leave out the thousands separator, or use a point for decimals.',
    '请去掉千位分隔符，小数请使用小数点。',
  ],
  'validation.tooMuchTime': [
    'This is too long for one line. Check the number.',
    '时长超出单条明细的上限，请核对数字。',
  ],
  'validation.otherCategory': ['This belongs to another category.', '该项属于其他费用类别。'],
  'validation.noRate': [
    'The rate card has no price for this. Enter one.',
    '费率表中没有此项价格，请手动填写。',
  ],
  'validation.fixedByStore': [
    'The store fixed this at issue. Return parts to change it.',
    '该值已在出库时确定，如需更改请办理退库。',
  ],
  'validation.noEngineer': [
    'This order has no engineer to pay back.',
    '该工单尚无工程师，无法报销。',
  ],
  'validation.payerReason': ['Say why someone else pays.', '请说明变更承担方的原因。'],
  'validation.creditTooLarge': [
    'This is more than that payer was charged in this category.',
    '冲减金额超过该承担方在此类别下的费用。',
  ],
} as const satisfies Catalogue;

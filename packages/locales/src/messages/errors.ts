import type { ErrorCode } from '@after-sales/contract';
import type { Catalogue } from '../catalogue';

export const errorMessages = {
  'error.invalid_input': ['Please correct the marked fields.', '请更正标出的内容。'],
  'error.wrong_code': ['That code is wrong or has expired.', '验证码错误或已过期。'],
  'error.wrong_setup_code': [
    "That is not the setup code shown on the server's console.",
    '这不是服务器控制台显示的初始化码。',
  ],
  'error.passkey_refused': ['That passkey was not accepted.', '该通行密钥未通过验证。'],
  'error.signed_out': ['Please sign in again.', '请重新登录。'],
  'error.forbidden': ['Your role may not do this.', '您的角色无权执行此操作。'],
  'error.not_found': ['This does not exist, or you may not see it.', '内容不存在，或您无权查看。'],
  'error.unknown_machine': ['This machine code is not recognised.', '无法识别此设备码。'],
  'error.too_large': ['That is too large to accept.', '内容过大，无法接收。'],
  'error.unsupported_file': ['This kind of file is not accepted.', '不支持此类文件。'],
  'error.too_many_requests': [
    'Too many attempts. Wait a few minutes and try again.',
    '尝试次数过多，请几分钟后再试。',
  ],
  'error.too_many_reports': [
    'This machine has been reported five times in the last hour. Please call service.',
    '该设备一小时内已报修五次，请致电售后服务。',
  ],
  'error.internal': [
    'The server could not do this. Please try again.',
    '服务器未能完成操作，请重试。',
  ],
  'error.unavailable': [
    'The server cannot reach its database. Please try again shortly.',
    '服务器暂时无法连接数据库，请稍后重试。',
  ],
  'error.storage_full': [
    "The server's disk is full, so this was not saved. Tell your administrator.",
    '服务器磁盘已满，内容未保存。请联系管理员。',
  ],
  'error.already_set_up': [
    'This server is already set up. Please sign in.',
    '服务器已完成初始化，请登录。',
  ],
  'error.duplicate': ['This already exists.', '该内容已存在。'],
  'error.id_taken': ['This id already belongs to something else.', '该编号已被其他内容使用。'],
  'error.in_use': [
    'Other records depend on this, so it cannot be deleted. Deactivate it instead.',
    '已有其他记录引用，无法删除。请改为停用。',
  ],
  'error.last_administrator': [
    'The last administrator cannot be removed.',
    '不能移除最后一位管理员。',
  ],
  'error.inactive_machine': [
    'This machine is not registered for service. Please call service.',
    '该设备已停用，请致电售后服务。',
  ],
  'error.file_missing': [
    'An attached file was not uploaded, or belongs elsewhere.',
    '附件尚未上传，或已用于其他记录。',
  ],
  'error.blocked_transition': [
    "This step is not possible in the order's present status.",
    '工单当前状态下无法执行此步骤。',
  ],
  'error.order_cancelled': [
    'Order was cancelled; your update was not applied',
    '工单已取消，您的更新未生效',
  ],
  'error.order_reassigned': [
    'Order was reassigned; your update was not applied',
    '工单已改派，您的更新未生效',
  ],
  'error.already_checked_in': ['You are already checked in.', '您已签到。'],
  'error.not_checked_in': ['You are not checked in.', '您尚未签到。'],
  'error.already_rated': ['This order has already been rated.', '该工单已评价。'],
  'error.awaiting_rating': [
    'An order can be settled once it is rated, or 7 days after completion.',
    '工单在客户评价后或完工 7 天后方可结算。',
  ],
  'error.undecided_costs': [
    'Every cost line must be approved or rejected first.',
    '请先批准或驳回全部费用明细。',
  ],
  'error.order_settled': [
    'This order is settled and its costs are locked.',
    '该工单已结算，费用已锁定。',
  ],
  'error.order_closed': [
    'This order is closed and can no longer be changed.',
    '该工单已关闭，无法再修改。',
  ],
  'error.already_decided': ['This has already been decided.', '该项已处理。'],
  'error.cost_edited': [
    'This line was edited meanwhile. Look at it again.',
    '该明细已被修改，请重新查看。',
  ],
  'error.too_many_costs': [
    'An order holds at most 500 cost lines.',
    '一张工单最多 500 条费用明细。',
  ],
  'error.currency_in_use': [
    'Costs are already recorded in the present currency, so it cannot change.',
    '已有按当前币种记录的费用，无法更改币种。',
  ],
  'error.insufficient_stock': ['Insufficient stock', '库存不足'],
  'error.return_exceeds_issue': [
    'No more can be returned than was issued.',
    '退库数量不能超过出库数量。',
  ],
} as const satisfies Catalogue & Record<`error.${ErrorCode}`, unknown>;

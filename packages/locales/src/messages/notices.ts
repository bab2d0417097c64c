import type { Catalogue } from '../catalogue';

export const noticeMessages = {
  'notice.reported': ['New fault report {{number}}', '新的报修 {{number}}'],
  'notice.reportedAgain': ['{{number}} was reported again', '{{number}} 再次报修'],
  'notice.dispatched': ['New job {{number}}', '新任务 {{number}}'],
  'notice.reassigned': ['{{number}} went to another engineer', '{{number}} 已改派他人'],
  'notice.changed': ['{{number}} was changed', '{{number}} 已修改'],
  'notice.declined': ['{{name}} cannot take {{number}}', '{{name}} 无法承接 {{number}}'],
  'notice.note': ['Note from {{name}} on {{number}}', '{{name}} 在 {{number}} 添加了备注'],
  'notice.cancelled': ['{{number}} was cancelled', '{{number}} 已取消'],
  'notice.followUp': ['Follow-up {{number}} needs an engineer', '后续工单 {{number}} 待派工'],
  'notice.rate': ['{{number}} is complete. How did we do?', '{{number}} 已完工，请评价本次服务'],
  'notice.rated': ['{{number}} was rated {{stars}} of 5', '{{number}} 获得 {{stars}} 星评价'],
  'notice.takeOver_one': [
    '{{name}} was deactivated with {{count}} open order',
    '{{name}} 已停用，仍有 {{count}} 张未完工单',
  ],
  'notice.takeOver_other': [
    '{{name}} was deactivated with {{count}} open orders',
    '{{name}} 已停用，仍有 {{count}} 张未完工单',
  ],

  'notice.backupFailed': ['The backup failed', '备份失败'],
  'notice.backupFailedHint': [
    "Check the server's free disk space and its log.",
    '请检查服务器的剩余磁盘空间和日志。',
  ],

  'mail.codeSubject': ['Your sign-in code for {{organisation}}', '{{organisation}} 登录验证码'],
  'mail.codeBody': [
    'Your sign-in code is {{code}}. It works once, for {{minutes}} minutes.\n\nIf you did not ask for it, ignore this message.',
    '您的登录验证码是 {{code}}，{{minutes}} 分钟内有效，仅可使用一次。\n\n如非本人操作，请忽略本邮件。',
  ],
} as const satisfies Catalogue;

import type { Catalogue } from '../catalogue';

export const syncMessages = {
  'error.offline': [
    'The server cannot be reached. Check your connection and try again.',
    '无法连接服务器，请检查网络后重试。',
  ],
  'error.timeout': ['The server is taking too long. Please try again.', '服务器响应超时，请重试。'],
  'error.bad_reply': [
    "The server's answer was not understood. Try again, or update the app.",
    '无法识别服务器的响应。请重试或更新应用。',
  ],
  'error.unexpected': ['Something went wrong. Please try again.', '出现问题，请重试。'],
  'error.device_storage': [
    'This device would not save your work. Free some space, or leave private browsing.',
    '本设备无法保存您的工作。请释放存储空间，或退出无痕浏览。',
  ],

  'sync.step.dispatched': ['Dispatch', '派工'],
  'sync.step.accepted': ['Accept', '接单'],
  'sync.step.declined': ["Can't take this job", '无法接单'],
  'sync.step.check_in': ['Check-in', '签到'],
  'sync.step.check_out': ['Check-out', '签退'],
  'sync.step.progress': ['Progress', '进度'],
  'sync.step.note': ['Note', '备注'],
  'sync.step.completed': ['Completion', '完工'],
  'sync.step.rated': ['Rating', '评价'],
  'sync.step.cancelled': ['Cancellation', '取消'],
  'sync.step.settled': ['Settlement', '结算'],
} as const satisfies Catalogue;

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
} as const satisfies Catalogue;

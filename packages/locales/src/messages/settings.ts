import type { Catalogue } from '../catalogue';

export const settingsMessages = {
  'settings.profile': ['Profile', '个人资料'],
  'settings.editProfile': ['Edit profile', '编辑个人资料'],
  'settings.language': ['Language', '语言'],
  'settings.language.en': ['English', 'English'],
  'settings.language.zh': ['简体中文', '简体中文'],
  'settings.topic.orders': ['Work orders', '工单动态'],
  'settings.topic.costs': ['Cost decisions', '费用审批'],
  'settings.topic.parts': ['Part requests and low stock', '配件申请与库存不足'],
  'settings.topic.alerts': ['Service alerts', '服务提醒'],
  'settings.byMail': ['Also by e-mail', '同时发送邮件'],
  'settings.company': ['Company', '企业'],
  'settings.companyDetails': ['Company details', '企业信息'],
  'settings.warrantyMonths': ['Warranty from installation, in months', '安装后保修期（月）'],
  'settings.signOut': ['Sign out', '退出登录'],

  'passkey.heading': ['Passkeys', '通行密钥'],
  'passkey.hint': [
    "Sign in with this device's fingerprint, face or PIN instead of a code.",
    '使用本设备的指纹、面容或 PIN 登录，无需验证码。',
  ],
  'passkey.add': ['Add a passkey', '添加通行密钥'],
  'passkey.added': ['Added {{date}}', '添加于 {{date}}'],
  'passkey.remove': ['Remove the passkey added {{date}}', '移除 {{date}} 添加的通行密钥'],
  'passkey.removeTitle': ['Delete this passkey?', '删除此通行密钥？'],
  'passkey.removeMessage': ['It will no longer sign you in.', '删除后将无法再用它登录。'],
  'passkey.signIn': ['Sign in with a passkey', '使用通行密钥登录'],
  'passkey.failed': [
    'The device gave no passkey. Try again, or use a code.',
    '设备未提供通行密钥。请重试，或使用验证码。',
  ],
  'passkey.unsupported': [
    'Passkeys need a secure (https) address and a device that supports them.',
    '通行密钥需要安全（https）地址及支持该功能的设备。',
  ],

  'backups.now': ['Back up now', '立即备份'],
  'backups.hint': [
    'A backup is made every night, and the last seven are kept in {{folder}}. Copy them to another disk as well.',
    '系统每晚自动备份，最近七份保存在 {{folder}}。请另行复制到其他磁盘。',
  ],
  'backups.none': ['No backup yet', '暂无备份'],
} as const satisfies Catalogue;

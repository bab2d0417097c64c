import type { Catalogue } from '../catalogue';

export const validationMessages = {
  'validation.required': ['This is required.', '此项必填。'],
  'validation.invalid': ['This value is not valid.', '内容无效。'],
  'validation.choice': ['Choose one of the options.', '请选择一项。'],
  'validation.tooShort': ['Write at least {{limit}} characters.', '请至少输入 {{limit}} 个字。'],
  'validation.tooLong': ['Write at most {{limit}} characters.', '最多可输入 {{limit}} 个字。'],
  'validation.tooSmall': ['Must be at least {{limit}}.', '不能小于 {{limit}}。'],
  'validation.tooBig': ['Must be at most {{limit}}.', '不能大于 {{limit}}。'],
  'validation.tooFew': ['Add at least {{limit}}.', '请至少添加 {{limit}} 项。'],
  'validation.tooMany': ['At most {{limit}} are allowed.', '最多 {{limit}} 项。'],
  'validation.number': ['Enter a number.', '请输入数字。'],
  'validation.wholeNumber': ['Enter a whole number.', '请输入整数。'],
  'validation.places': [
    'Use at most {{places}} decimals, and no thousands separator.',
    '最多 {{places}} 位小数，且不要使用千位分隔符。',
  ],
  'validation.date': ['Enter a real date.', '请输入有效日期。'],
  'validation.characters': [
    'This contains characters that cannot be stored.',
    '包含无法保存的字符。',
  ],
  'validation.phone': [
    'Enter 6 to 20 digits, with an optional + in front.',
    '请输入 6 至 20 位数字，可以 + 开头。',
  ],
  'validation.email': ['Enter an e-mail address.', '请输入有效的电子邮箱。'],
  'validation.timeZone': [
    'Enter a time zone such as Asia/Shanghai.',
    '请输入时区，例如 Asia/Shanghai。',
  ],
  'validation.currency': [
    'Enter a three-letter code such as CNY or EUR.',
    '请输入三位货币代码，例如 CNY。',
  ],
  'validation.textOrPhoto': ['Write something or add a photo.', '请填写内容或添加照片。'],
  'validation.position': [
    'Give both latitude and longitude, or neither.',
    '经度和纬度须同时提供。',
  ],
  'validation.taken': ['This is already in use.', '该值已被使用。'],
  'validation.unknown': ['This was not found.', '未找到该项。'],
  'validation.inactive': ['This has been deactivated.', '该项已停用。'],
  'validation.activeEngineer': ['Choose an active engineer.', '请选择在职工程师。'],
  'validation.otherCustomer': ['This belongs to another customer.', '该项属于其他客户。'],
} as const satisfies Catalogue;

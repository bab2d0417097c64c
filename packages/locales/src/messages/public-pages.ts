import type { Catalogue } from '../catalogue';

export const publicPageMessages = {
  'page.otherLanguage': ['中文', 'English'],
  'page.callService': ['Call service', '致电售后服务'],
  'page.unknownMachineHint': [
    'Scan the code again, or call the service number on the machine.',
    '请重新扫码，或拨打设备上的售后服务电话。',
  ],
  'page.unknownLink': ['This link is not recognised.', '无法识别此链接。'],
  'page.unknownLinkHint': ['Check that the whole link was copied.', '请确认链接是否完整。'],
  'page.optional': ['optional', '选填'],

  'reportPage.title': ['Report a fault', '故障报修'],
  'reportPage.warrantyUntil': ['In warranty until {{date}}', '保修至 {{date}}'],
  'reportPage.fault': ['The fault', '故障情况'],
  'reportPage.description': ['What is wrong?', '故障描述'],
  'reportPage.descriptionHint': [
    'What happened, and any alarm code on the screen. 10 to 1,000 characters.',
    '请描述故障现象及屏幕上的报警代码，10 至 1000 字。',
  ],
  'reportPage.urgency.low': ['It can wait', '可以稍后处理'],
  'reportPage.urgency.normal': ['Production is affected', '生产受影响'],
  'reportPage.urgency.high': ['The machine is down', '设备已停机'],
  'reportPage.addPhoto': ['Add photo', '添加照片'],
  'reportPage.removePhoto': ['Remove photo', '删除照片'],
  'reportPage.photosHint': [
    'Up to 6. The alarm screen helps most.',
    '最多 6 张，报警画面最有帮助。',
  ],
  'reportPage.photosAgain': ['Please choose your photos again.', '请重新选择照片。'],
  'reportPage.tooManyPhotos': ['At most 6 photos can be sent.', '最多可上传 6 张照片。'],
  'reportPage.notAPhoto': [
    'One of the files is not a photo that we can read.',
    '有文件不是可识别的照片。',
  ],
  'reportPage.photoTooLarge': ['A photo is larger than 25 MB.', '有照片超过 25 MB。'],
  'reportPage.contact': ['Who should we call?', '联系方式'],
  'reportPage.yourName': ['Your name', '您的姓名'],
  'reportPage.yourPhone': ['Phone number', '联系电话'],
  'reportPage.submit': ['Send report', '提交报修'],
  'reportPage.sending': ['Sending…', '正在提交…'],
  'reportPage.unreachable': [
    'The report was not sent. Check your signal and send it again; nothing you typed is lost.',
    '报修未能提交。请检查网络后重试，已填写的内容不会丢失。',
  ],

  'trackingPage.received': ['We have your report', '已收到您的报修'],
  'trackingPage.keepLink': [
    'Keep this page: it shows how the work is going, and only people with its link can open it.',
    '请收藏本页以查看处理进度，只有持有此链接的人才能打开。',
  ],
  'trackingPage.merged': [
    'This machine was already reported, so your report was added to the same order.',
    '该设备已有报修，您的内容已补充到同一张工单。',
  ],
  'trackingPage.yourReport': ['Your report', '您的报修'],
  'trackingPage.timeline': ['Progress', '处理进度'],
  'trackingPage.notYetAssigned': ['Being arranged', '正在安排'],
  'trackingPage.photo': ['Photo {{number}}', '照片 {{number}}'],
  'trackingPage.rate': ['How did we do?', '请评价本次服务'],
  'trackingPage.stars_one': ['{{count}} star', '{{count}} 星'],
  'trackingPage.stars_other': ['{{count}} stars', '{{count}} 星'],
  'trackingPage.chooseStars': ['Choose 1 to 5 stars.', '请选择 1 至 5 星。'],
  'trackingPage.comment': ['Comment', '意见或建议'],
  'trackingPage.sendRating': ['Send rating', '提交评价'],
  'trackingPage.thanks': ['Thank you for your rating', '感谢您的评价'],
} as const satisfies Catalogue;

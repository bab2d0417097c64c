import type { Catalogue } from '../catalogue';

export const knowledgeMessages = {
  'knowledge.faults': ['Fault library', '故障库'],
  'knowledge.documents': ['Documents', '文档库'],
  'knowledge.searchFaults': ['Symptom, alarm code or model', '现象、报警代码或型号'],
  'knowledge.searchDocuments': ['Title or tag', '标题或标签'],
  'knowledge.addFault': ['Add fault', '添加故障'],
  'knowledge.fault': ['Fault entry', '故障条目'],
  'knowledge.symptom': ['Symptom', '故障现象'],
  'knowledge.cause': ['Cause', '故障原因'],
  'knowledge.fix': ['Fix', '处理方法'],
  'knowledge.tags': ['Tags', '标签'],
  'knowledge.draft': ['Draft', '待审核'],
  'knowledge.draftHint': [
    'Turn this off once the entry has been reviewed.',
    '审核通过后请关闭此项。',
  ],
  'knowledge.noFaults': ['No faults recorded yet', '暂无故障条目'],
  'knowledge.noFaultsHint': [
    'Write down a symptom with its cause and fix, so that the next repair is quicker.',
    '记录故障现象、原因和处理方法，让下次维修更快。',
  ],
  'knowledge.upload': ['Upload', '上传'],
  'knowledge.document': ['Document', '文档'],
  'knowledge.save': ['Save or share the file', '保存或分享文件'],
  'knowledge.noViewer': [
    'This browser cannot show PDFs. Save the file to read it.',
    '此浏览器无法显示 PDF，请保存后查看。',
  ],
  'knowledge.title': ['Title', '标题'],
  'knowledge.noDocuments': ['No documents yet', '暂无文档'],
  'knowledge.noDocumentsHint': [
    'Upload manuals, wiring diagrams and photos: PDFs or images up to 50 MB.',
    '可上传手册、电气图和照片：PDF 或图片，最大 50 MB。',
  ],
  'knowledge.editNamed': ['Edit {{name}}', '编辑{{name}}'],
  'knowledge.deleteTitle': ['Delete this for everyone?', '确定删除？'],
  'knowledge.deleteMessage': ['It cannot be brought back.', '删除后无法恢复。'],
} as const satisfies Catalogue;

import type { ImportField, ImportKind } from '@after-sales/contract';

const active = 'enabled, is active, in use, 是否启用';
const model = 'machine model, equipment model, 设备型号, 机床型号, 机型, 规格型号, 产品型号';

/** Other headings for each field than its name and its labels, the likeliest first. */
export const synonyms: { [Kind in ImportKind]: Partial<Record<ImportField<Kind>, string>> } = {
  customers: {
    name: 'customer name, customer, company name, company, client, 客户名称, 客户, 公司名称, 单位名称',
    contactName: 'contact, contact person, 联系人姓名',
    contactPhone:
      'phone, phone number, telephone, tel, mobile, mobile phone, 电话, 电话号码, 手机, 手机号, 手机号码, 联系方式',
    address: 'street address, 客户地址, 联系地址, 详细地址, 公司地址',
    active: `${active}, 状态`,
  },
  equipment: {
    serialNo:
      'serial, sn, machine number, asset tag, 序列号, 设备序列号, 出厂号, 机床编号, 设备编号, 机身号, 编号',
    model,
    customer:
      'customer name, company, company name, client, 客户名称, 所属客户, 使用单位, 公司名称',
    location: 'site, area, 位置, 安装地点, 存放位置, 车间',
    installDate: 'installation date, installed, installed on, commissioning date, 安装时间',
    warrantyEnd:
      'warranty end date, warranty expiry, warranty expiry date, warranty expiration date, warranty expires, warranty until, 保修截止, 保修到期, 保修到期日, 保修到期日期, 保修期至, 质保到期',
    maintenanceIntervalDays: 'maintenance cycle, maintenance cycle days, 保养周期天数, 保养间隔',
    lastMaintenanceDate: 'last service, last service date, 上次保养, 最近保养日期',
    inspectionIntervalDays: 'inspection cycle, inspection cycle days, 巡检周期天数, 巡检间隔',
    lastInspectionDate: '上次巡检, 最近巡检日期',
    active,
  },
  parts: {
    code: 'part code, part number, part no, sku, item code, item number, barcode, 配件编码, 备件编码, 物料编码, 配件编号, 备件编号, 编号, 料号, 条码',
    name: 'part name, item name, part, 配件名称, 备件名称, 物料名称, 品名',
    category: 'category name, group, 类别, 配件分类, 备件分类, 配件类别',
    unit: 'uom, unit of measure, 计量单位, 基本单位',
    unitPrice: 'price, unit cost, cost, 价格, 售价',
    stock: 'quantity, qty, in stock, on hand, 库存数量, 当前库存, 数量',
    minStock: 'minimum quantity, min quantity, min qty, reorder level, 最小库存, 安全库存',
    active,
  },
  'fault-entries': {
    model,
    symptom: 'symptoms, fault, problem, 现象, 症状, 故障描述',
    cause: 'root cause, reason, 原因, 原因分析',
    fix: 'solution, remedy, resolution, 解决方案, 解决办法, 处理方法, 维修方法, 排除方法',
    tags: 'tag, keywords, 关键词',
  },
};

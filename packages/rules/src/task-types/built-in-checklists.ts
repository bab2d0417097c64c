import {
  BUILT_IN_CHECKLIST,
  type Checklist,
  type ChecklistGroup,
  type ChecklistRow,
  type OrderType,
} from '@after-sales/contract';

// Stored reports refer to these rows by key, so a release must not change or remove one.
// The limits are examples for administrators to edit, and follow no standard.

type Limits = [min: string | null, max: string, unit: string];

function check(key: string, en: string, zh: string): ChecklistRow {
  return { key, kind: 'check', label: { en, zh } };
}

function measure(key: string, en: string, zh: string, [min, max, unit]: Limits): ChecklistRow {
  return { key, kind: 'measurement', label: { en, zh }, unit, min, max };
}

/** A deviation is entered as its size, so that a minus sign cannot make a large one pass. */
const upTo = (max: string, unit: string): Limits => ['0', max, unit];

function group(en: string, zh: string, rows: ChecklistRow[]): ChecklistGroup {
  return { label: { en, zh }, rows };
}

function axis(name: string): ChecklistGroup {
  const row = (key: string, en: string, zh: string, limits: Limits): ChecklistRow =>
    measure(`${key}${name}`, `${name} ${en}`, `${name} 轴${zh}`, limits);
  return group(`${name} axis`, `${name} 轴`, [
    row('straightness', 'straightness', '直线度', upTo('0.015', 'mm')),
    row('positioning', 'positioning accuracy', '定位精度', upTo('25', 'µm')),
    row('repeatability', 'repeatability', '重复定位精度', upTo('15', 'µm')),
  ]);
}

const squareness = (a: string, b: string): ChecklistRow =>
  measure(`squareness${a}${b}`, `${a}–${b} squareness`, `${a}–${b} 轴垂直度`, upTo('0.020', 'mm'));

const groupsOf: Record<OrderType, ChecklistGroup[]> = {
  installation: [
    group('Siting', '就位与调平', [
      check('transitLocks', 'Transit locks removed', '运输固定件已拆除'),
      check('anchoring', 'Anchor bolts and levelling pads tight', '地脚螺栓与垫铁已紧固'),
      measure('level', 'Machine level', '机床安装水平', upTo('0.02', 'mm/m')),
    ]),
    group('Supplies', '电源与气源', [
      check('supplyVoltage', 'Supply voltage matches the nameplate', '电源电压与铭牌一致'),
      check('phaseOrder', 'Phase order correct', '电源相序正确'),
      check('earthing', 'Protective earth connected', '保护接地可靠'),
      measure('airPressure', 'Air pressure', '气源压力', ['0.5', '0.7', 'MPa']),
    ]),
    group('Safety', '安全功能', [
      check('emergencyStop', 'Emergency stop works', '急停功能有效'),
      check('interlocks', 'Door interlocks work', '防护门联锁有效'),
    ]),
    group('Commissioning', '调试与交付', [
      check('spindleRunIn', 'Spindle run in', '主轴跑合完成'),
      check('testCut', 'Test cut within drawing', '试切件符合图纸要求'),
      check('backup', 'Parameters and PLC backed up', '系统参数与 PLC 程序已备份'),
    ]),
  ],
  repair: [
    group('Before the work', '维修前', [
      check('lockOut', 'Power isolated, locked and tagged', '已断电并上锁挂牌'),
      check('backup', 'Parameters and programs backed up', '参数与加工程序已备份'),
    ]),
    group('Before handing back', '交付前', [
      check('guardsRefitted', 'Guards refitted', '防护罩已装回'),
      check('reReferencing', 'Axes re-referenced', '各轴已重新回参考点'),
      check('trialRun', 'Trial run without alarms', '试运行正常，无报警'),
    ]),
  ],
  upgrade: [
    group('After the upgrade', '升级后确认', [
      check('parametersRestored', 'Parameters restored', '机床参数已恢复'),
      check('safetyRetested', 'Safety functions retested', '安全功能已复测'),
      check('trialProgram', 'Trial program run', '测试程序运行正常'),
      check('operatorBriefed', 'Operator briefed on the changes', '已向操作人员交底'),
    ]),
  ],
  maintenance: [
    group('Mechanics', '机械部分', [
      check('lubrication', 'Lubrication reaches every point', '各润滑点供油正常'),
      check('wipers', 'Way wipers and covers', '导轨刮屑板与防护罩'),
      check('belts', 'Belt condition and tension', '皮带磨损与张紧度'),
      check('toolChanger', 'Tool changer', '刀库与换刀机构'),
      measure('backlash', 'Backlash, worst axis', '反向间隙（各轴最大值）', upTo('0.010', 'mm')),
    ]),
    group('Electrics', '电气部分', [
      check('fans', 'Cabinet and drive fans', '电柜与驱动器风扇'),
      check('encoderBattery', 'Encoder battery', '编码器电池'),
    ]),
    group('Fluids', '油液', [
      check('filters', 'Filters cleaned or changed', '滤芯、滤网已清洗或更换'),
      measure('coolantConcentration', 'Coolant concentration', '切削液浓度', ['5', '10', '%']),
      measure('coolantPh', 'Coolant pH', '切削液 pH 值', ['8.5', '9.5', '']),
      measure('hydraulicPressure', 'Hydraulic pressure', '液压系统压力', ['3.5', '7', 'MPa']),
    ]),
  ],
  inspection: [
    group('Walk-round', '现场巡查', [
      check('leaks', 'No oil, coolant or air leaks', '无漏油、漏液、漏气'),
      check('noise', 'No unusual noise', '运行无异响'),
      check('alarmLog', 'Alarm log reviewed', '已查看报警履历'),
      check('guards', 'Guards and interlocks intact', '防护与联锁装置完好'),
      check('fluidLevels', 'Fluid levels', '油位与液位'),
    ]),
    group('Readings', '状态测量', [
      measure('cabinetTemperature', 'Cabinet temperature', '电柜温度', [null, '40', '°C']),
      measure('spindleVibration', 'Spindle vibration', '主轴振动速度', upTo('1.8', 'mm/s')),
    ]),
  ],
  testing: [
    ...['X', 'Y', 'Z'].map(axis),
    group('Squareness', '垂直度', [
      squareness('X', 'Y'),
      squareness('Y', 'Z'),
      squareness('Z', 'X'),
    ]),
    group('Spindle and contouring', '主轴与联动精度', [
      measure('spindleRunOut', 'Spindle run-out', '主轴径向跳动', upTo('0.010', 'mm')),
      measure('circularity', 'Circularity', '圆度（圆弧插补）', upTo('15', 'µm')),
    ]),
  ],
  training: [
    group('Topics covered', '培训内容', [
      check('safety', 'Safe operation', '安全操作规程'),
      check('homing', 'Start-up and homing', '开机与回参考点'),
      check('offsets', 'Tool and work offsets', '对刀与工件坐标系设定'),
      check('programming', 'Programming', '程序编制'),
      check('alarmRecovery', 'Alarm recovery', '常见报警处理'),
      check('dailyCare', 'Daily care', '日常点检与保养'),
    ]),
  ],
  complaint: [
    group('Closing the complaint', '回访与关闭', [
      check('customerContacted', 'Customer contacted', '已联系客户'),
      check('customerResponse', 'Customer accepts the answer', '客户认可处理结果'),
    ]),
  ],
};

export function builtInChecklist(type: OrderType): Checklist {
  return { id: BUILT_IN_CHECKLIST, type, model: null, version: 0, groups: groupsOf[type] };
}

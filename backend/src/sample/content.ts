// The sample company. Its people, customers and machines are made up; the faults are typical ones.
import type { FaultType, OrderType, Role } from '@after-sales/contract';

export const people: [Role, name: string][] = [
  ['dispatcher', 'Maya Chen'],
  ['storekeeper', 'Tomás Reyes'],
  ['engineer', 'Wei Zhang'],
  ['engineer', 'Anna Kowalska'],
  ['engineer', 'Daniel Okafor'],
  ['engineer', '刘志强'],
];

export const plants = [
  { name: 'Harbour Precision Parts', contactName: 'Lin Wei', address: '18 Dock Road, Ningbo' },
  { name: '沈阳精密机械有限公司', contactName: '王建国', address: '沈阳市铁西区北二路 88 号' },
  { name: 'Eastgate Mould & Die', contactName: 'Priya Nair', address: '5 Foundry Lane, Dongguan' },
  { name: 'Riverside Gearworks', contactName: 'Jonas Berg', address: '230 Canal Street, Wuxi' },
  { name: '苏州恒达汽车零部件', contactName: '陈晓敏', address: '苏州工业园区星龙街 12 号' },
  {
    name: 'Summit Aerospace Components',
    contactName: 'Grace Liu',
    address: '7 Airport Avenue, Chengdu',
  },
];

export const models = [
  'VMC-850',
  'VMC-1160',
  'HMC-630',
  'CNC Lathe TL-25',
  'Turn-Mill TM-42',
  'Gantry GM-3020',
];

export const stockItems = [
  ['Spindle', 'SP-7014', 'Angular contact bearing set 7014 P4', '2860.00', 14, 3],
  ['Spindle', 'SP-DRW-40', 'BT40 drawbar spring stack', '640.00', 20, 4],
  ['Axes', 'AX-BSB-30', 'Ball screw support bearing 30TAC62', '520.00', 24, 4],
  ['Axes', 'AX-WIP-45', 'Guideway wiper 45 mm', '85.50', 60, 12],
  ['Electrical', 'EL-FAN-24', 'Drive cooling fan 24 V', '180.00', 30, 6],
  ['Electrical', 'EL-BAT-6', 'Encoder battery 6 V', '120.00', 40, 10],
  ['Electrical', 'EL-PRX-M12', 'Proximity switch M12 PNP', '145.00', 30, 5],
  ['Fluids', 'HY-SOL-46', 'Hydraulic solenoid valve NG6', '760.00', 16, 3],
  ['Fluids', 'HY-SEAL-8', 'Chuck cylinder seal kit', '310.00', 18, 4],
  ['Fluids', 'LU-PMP-2', 'Way lubrication pump 2 L', '980.00', 2, 2],
] as const;

export interface Job {
  description: string;
  progress: string;
  resolution: string;
  faultType?: FaultType;
  cause?: string;
  partCode?: (typeof stockItems)[number][1];
}

const fault = (
  faultType: FaultType,
  description: string,
  cause: string,
  resolution: string,
  partCode?: Job['partCode']
): Job => ({ faultType, description, cause, progress: cause, resolution, partCode });
const job = (
  description: string,
  progress: string,
  resolution: string,
  partCode?: Job['partCode']
): Job => ({ description, progress, resolution, partCode });

export const jobs: Record<OrderType, Job[]> = {
  repair: [
    fault(
      'mechanical',
      'Spindle howls above 6,000 rpm and the nose runs hot.',
      'Coolant got past the seal and pitted the front bearings.',
      'Replaced the front bearing set and ran it in. Run-out is 3 µm.',
      'SP-7014'
    ),
    fault(
      'mechanical',
      'Tools pull out of the spindle in heavy cuts.',
      'Broken disc springs left the drawbar force at 4 kN.',
      'Fitted a new spring stack. Drawbar force is 9.5 kN.',
      'SP-DRW-40'
    ),
    fault(
      'mechanical',
      'Bores come out oval, with marks where the X axis reverses.',
      'A worn support bearing gave 0.04 mm of backlash.',
      'Replaced the support bearing and reset the backlash compensation.',
      'AX-BSB-30'
    ),
    fault(
      'electrical',
      'Alarm 443 stops the machine about an hour into each shift.',
      'The servo drive cooling fan had seized with oil mist.',
      'Replaced the fan and cleaned the heat sink and cabinet filters.',
      'EL-FAN-24'
    ),
    fault(
      'electrical',
      'Tool changer stops halfway with the arm in the spindle.',
      'The arm home switch was cracked and full of coolant.',
      'Replaced the switch and ran 100 tool changes.',
      'EL-PRX-M12'
    ),
    fault(
      'control system',
      'Alarm 300 after the holiday: all axes have lost their reference.',
      'The encoder battery ran flat while the power was off.',
      'Replaced the battery, re-referenced the axes and backed up the parameters.',
      'EL-BAT-6'
    ),
    fault(
      'control system',
      'Program transfer over the network times out.',
      'The controller and a new printer had the same IP address.',
      'Gave the controller a reserved address and sent test programs.'
    ),
    fault(
      'hydraulic',
      'Chuck pressure drops from 3.5 to 2 MPa while cutting.',
      'The seals of the chuck cylinder leak inside.',
      'Resealed the cylinder. Pressure held for 30 minutes.',
      'HY-SEAL-8'
    ),
    fault(
      'hydraulic',
      '刀塔换刀不到位，偶尔报警，液压站声音异常。',
      '电磁阀阀芯卡滞，油液污染。',
      '更换电磁阀并更换液压油，连续换刀 200 次正常。',
      'HY-SOL-46'
    ),
    fault(
      'other',
      'Coolant leaks from under the Y axis cover onto the floor.',
      'Chips had torn the wiper and blocked the drain.',
      'Cleared the drain and replaced the wiper.',
      'AX-WIP-45'
    ),
  ],
  maintenance: [
    job(
      '2,000-hour service.',
      'Filters changed and the coolant tank cleaned.',
      'Service done. Wipers replaced.',
      'AX-WIP-45'
    ),
    job('半年度保养。', '已更换滤芯，检查润滑系统。', '保养完成，更换编码器电池。', 'EL-BAT-6'),
  ],
  inspection: [
    job(
      'Quarterly patrol inspection.',
      'Walked through the alarm log with the operator.',
      'Inspected; findings are in the report.'
    ),
  ],
  testing: [
    job(
      'Accuracy test before a customer audit.',
      'Laser and ballbar set up after warm-up.',
      'Geometry and positioning measured on all axes.'
    ),
  ],
  installation: [
    job(
      'Install, level and commission.',
      'Machine placed and levelled; power and air connected.',
      'Commissioned and accepted after the test cut.'
    ),
  ],
  upgrade: [
    job(
      'Upgrade the control software for high-speed contouring.',
      'Parameters and programs backed up.',
      'Upgraded; trial program and safety functions passed.'
    ),
  ],
  training: [
    job(
      'Operator training for the second shift.',
      'Morning: safety, homing and offsets.',
      'Course held, with a practical test.'
    ),
  ],
  complaint: [
    job(
      'The last visit started four hours later than promised.',
      'Spoke with the production manager.',
      'Apologised, and agreed to call ahead on the day.'
    ),
  ],
};

export const ratingComments = [
  'Quick and tidy, thank you.',
  'Back in production the same day.',
  '工程师很专业，讲解清楚。',
  null,
  null,
];

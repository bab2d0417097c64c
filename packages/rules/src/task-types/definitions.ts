import {
  configurationItems,
  faultTypes,
  finalStates,
  traineeResults,
  traineeRoles,
  type OrderType,
} from '@after-sales/contract';
import { choice, field, list, type FieldOf, type ListOf } from './fields';

// Keys and option values are stored in reports: add to them, but never rename or remove one.

const subsystems = [
  'spindle',
  'feed_axes',
  'tool_changer',
  'cnc',
  'servo',
  'cabinet',
  'hydraulics',
  'pneumatics',
  'lubrication',
  'coolant',
  'guards',
  'other',
] as const;

const quantity = field('quantity', 'number');

const confirmedFaultType = {
  ...field('faultType', 'choice'),
  options: faultTypes.map((value) => ({ value, label: `faultType.${value}` as const })),
};

const definitions = {
  installation: {
    fields: [
      field('controller'),
      field('softwareVersion'),
      choice('acceptance', ['accepted', 'conditional', 'refused'], {
        accepted: 'good',
        conditional: 'warning',
        refused: 'bad',
      }),
    ],
    lists: [
      list('punchList', [
        field('openPoint', 'paragraph'),
        choice('owner', ['supplier', 'customer']),
        field('due', 'date'),
      ]),
    ],
  },
  repair: {
    fields: [
      field('alarmCode'),
      choice('subsystem', subsystems),
      confirmedFaultType,
      choice('cause', ['defect', 'wear', 'crash', 'misuse', 'environment']),
      field('diagnosis', 'paragraph'),
      field('stoppedAt', 'time'),
      field('restoredAt', 'time'),
    ],
    lists: [list('components', [field('component'), field('oldSerial'), field('newSerial')])],
  },
  upgrade: {
    fields: [
      choice('item', configurationItems),
      field('itemName'),
      field('fromVersion'),
      field('toVersion'),
      field('backupReference'),
      choice('rolledBack', ['no', 'yes'], { yes: 'bad' }),
    ],
    lists: [],
  },
  maintenance: {
    fields: [choice('serviceLevel', ['routine', 'first_level', 'second_level', 'overhaul'])],
    lists: [list('consumables', [field('consumable'), quantity, field('unit')])],
  },
  inspection: {
    fields: [],
    lists: [
      list('findings', [
        field('finding', 'paragraph'),
        choice('grade', ['monitor', 'plan', 'stop'], { plan: 'warning', stop: 'bad' }),
      ]),
    ],
  },
  testing: {
    fields: [
      choice('purpose', ['acceptance', 'periodic', 'after_repair', 'after_move', 'quality_issue']),
      field('ambient', 'signed', '°C'),
      field('instrument'),
      field('calibrationExpiry', 'date'),
    ],
    lists: [],
  },
  training: {
    fields: [field('hours', 'number', 'h')],
    lists: [
      list('attendees', [
        field('attendee'),
        choice('role', traineeRoles),
        choice('result', traineeResults, { passed: 'good', needs_practice: 'warning' }),
      ]),
    ],
  },
  complaint: {
    fields: [
      choice('category', ['product', 'workmanship', 'delay', 'conduct', 'charges', 'other']),
      choice('severity', ['minor', 'major', 'critical'], { major: 'warning', critical: 'bad' }),
      field('rootCause', 'paragraph'),
      field('correctiveAction', 'paragraph'),
      choice('upheld', ['yes', 'no']),
    ],
    lists: [],
  },
} as const;

/** What every report says about its machine. */
export const machineFields = {
  hourMeter: field('hourMeter', 'number', 'h'),
  finalState: choice('finalState', finalStates, {
    running: 'good',
    restricted: 'warning',
    stopped: 'bad',
  }),
};

type Defined = (typeof definitions)[OrderType];
type DefinedField =
  | Defined['fields'][number]
  | Defined['lists'][number]['columns'][number]
  | (typeof machineFields)[keyof typeof machineFields];

/** Passing the app's `t` for these keys is what proves that the catalogue has them all. */
export type FieldMessage =
  | DefinedField['label']
  | DefinedField['options'][number]['label']
  | Defined['lists'][number]['label'];

export type ReportField = FieldOf<FieldMessage>;
export type ReportList = ListOf<FieldMessage>;

/** Each task type's own fields. The form, the record and the PDF are all drawn from this. */
export const taskTypes: Record<
  OrderType,
  { fields: readonly ReportField[]; lists: readonly ReportList[] }
> = definitions;

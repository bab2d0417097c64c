import type {
  Checklist,
  ChecklistRow,
  ListEntry,
  OrderType,
  RowEntry,
  TaskReport,
} from '@after-sales/contract';
import { calendarDateAt, emptyReport, plusDays, rowsOf } from '@after-sales/rules';

/** Gives a number from 0 up to 1, as `Math.random` does. */
type Random = () => number;

const HOUR_MS = 3_600_000;

function pick<Items extends readonly [unknown, ...unknown[]]>(
  random: Random,
  items: Items
): Items[number] {
  return items[Math.floor(random() * items.length)] ?? items[0];
}

const decimalsOf = (limit: string | null | undefined): number => limit?.split('.')[1]?.length ?? 0;

function sampleRow(row: ChecklistRow, random: Random): RowEntry {
  const needsWork = random() < 0.12;
  if (row.kind === 'check') {
    return needsWork ? { state: 'adjusted', note: 'Corrected on site' } : { state: 'ok' };
  }
  const low = Number(row.min ?? Number(row.max) * 0.6);
  const high = Number(row.max ?? low * 1.5);
  const coarse = high - low < 10 ? 1 : 0;
  const places = Math.max(decimalsOf(row.min), decimalsOf(row.max), high < 0.1 ? 3 : coarse);
  const at = (share: number): string => (low + (high - low) * share).toFixed(places);
  const good = at(0.3 + random() * 0.6);
  if (!needsWork || row.max == null) return { found: good };
  return { found: at(1.15 + random() * 0.3), left: good, note: 'Adjusted and measured again' };
}

function ownValues(
  type: OrderType,
  random: Random,
  completedAt: string
): { fields?: Record<string, string>; lists?: Record<string, ListEntry[]> } {
  const hoursBefore = (hours: number): string =>
    new Date(Date.parse(completedAt) - hours * HOUR_MS).toISOString();
  const inDays = (days: number): string => plusDays(calendarDateAt(completedAt, 'UTC'), days);
  const serial = (): string => `C${100000 + Math.floor(random() * 900000)}`;
  const release = 2 + Math.floor(random() * 6);
  switch (type) {
    case 'installation': {
      const controller = pick(random, ['FANUC 0i-MF Plus', 'SINUMERIK 828D', 'Mitsubishi M80']);
      const openPoint = 'Fit a dryer to the compressed air line';
      return {
        fields: { controller, softwareVersion: `V4.${release}`, acceptance: 'conditional' },
        lists: { punchList: [{ openPoint, owner: 'customer', due: inDays(14) }] },
      };
    }
    case 'repair': {
      const [alarmCode, subsystem, faultType, cause, diagnosis, component] = pick(random, [
        ['SP9012', 'spindle', 'mechanical', 'wear', 'Front bearing pitted', 'Spindle bearing set'],
        ['SV0436', 'servo', 'electrical', 'environment', 'Drive fan clogged with oil mist', 'Fan'],
        ['EX1021', 'tool_changer', 'mechanical', 'crash', 'Gripper bent by a long tool', 'Gripper'],
        [
          'EX1008',
          'hydraulics',
          'hydraulic',
          'defect',
          'Pressure switch drifts',
          'Pressure switch',
        ],
      ] as const);
      const times = { stoppedAt: hoursBefore(3 + random() * 24), restoredAt: hoursBefore(0.5) };
      return {
        fields: { alarmCode, subsystem, faultType, cause, diagnosis, ...times },
        lists: { components: [{ component, oldSerial: serial(), newSerial: serial() }] },
      };
    }
    case 'upgrade': {
      const versions = { fromVersion: `V4.${release}`, toVersion: `V4.${release + 1}` };
      const backupReference = `USB-${serial()}`;
      return { fields: { item: 'software', ...versions, backupReference, rolledBack: 'no' } };
    }
    case 'maintenance':
      return {
        fields: { serviceLevel: pick(random, ['routine', 'first_level', 'second_level']) },
        lists: {
          consumables: [
            { consumable: 'Slideway oil ISO VG 68', quantity: '4', unit: 'L' },
            { consumable: 'Cabinet filter mat', quantity: '2', unit: 'pcs' },
          ],
        },
      };
    case 'inspection': {
      const [finding, grade] = pick(random, [
        ['Slight weep at the hydraulic manifold', 'monitor'],
        ['Y axis way cover is dented and drags', 'plan'],
      ] as const);
      return { lists: { findings: [{ finding, grade }] } };
    }
    case 'testing':
      return {
        fields: {
          purpose: pick(random, ['periodic', 'after_repair', 'quality_issue']),
          ambient: (19 + random() * 4).toFixed(1),
          instrument: 'Laser interferometer and ballbar',
          calibrationExpiry: inDays(200),
        },
      };
    case 'training': {
      const operator = pick(random, ['Wang Lei', 'Li Na', 'Zhao Qiang']);
      const programmer = pick(random, ['Chen Jing', 'Liu Yang']);
      const attendees = [
        { attendee: operator, role: 'operator', result: 'passed' },
        { attendee: programmer, role: 'programmer', result: 'attended' },
      ];
      return { fields: { hours: pick(random, ['4', '8', '16']) }, lists: { attendees } };
    }
    case 'complaint':
      return {
        fields: {
          category: 'delay',
          severity: pick(random, ['minor', 'major']),
          rootCause: 'The part was out of stock and the customer was not told',
          correctiveAction: 'Minimum stock raised; dispatch now calls when a date slips',
          upheld: 'yes',
        },
      };
  }
}

/** A believable, fully filled report, for sample data. */
export function sampleReport(
  type: OrderType,
  checklist: Checklist,
  random: Random,
  completedAt = new Date().toISOString()
): TaskReport {
  const isAtMachine = type !== 'complaint' && type !== 'training';
  const hours = type === 'installation' ? 20 : 2000 + Math.floor(random() * 9000);
  return {
    ...emptyReport(checklist.id),
    ...(isAtMachine && { hourMeter: String(hours), finalState: 'running' }),
    ...ownValues(type, random, completedAt),
    rows: Object.fromEntries(rowsOf(checklist).map((row) => [row.key, sampleRow(row, random)])),
  };
}

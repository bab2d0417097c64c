import type { Language, MachineFacts, MachineHistory, ServiceRecord } from '@after-sales/contract';
import {
  dotted,
  labelled,
  recordTitle,
  warrantyText,
  wordingFor,
  type Wording,
} from '@after-sales/locales';
import {
  calendarDateAt,
  durationText,
  labelIn,
  limitsText,
  nextServiceDate,
  serviceCycles,
  warrantyOn,
  withUnit,
} from '@after-sales/rules';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import {
  letterheadOf,
  section,
  tableOf,
  type Block,
  type Cell,
  type PrintDocument,
} from '../../core/pdf';
import { getMachine } from '../equipment/service';
import { getOrganisation } from '../organisation/service';
import { machineFactsOf } from '../tasks/service';
import { annexBlocks, workBlocks } from './document';
import { readRecords, visibleRecords } from './read';
import { records } from './tables';

/** A weekly visit for forty years. */
const MAX_RECORDS_IN_HISTORY = 2000;

/** The caller has settled that the actor may see the machine. */
export async function historyOf(ctx: Context, actor: Actor, id: string): Promise<MachineHistory> {
  const [counts = { records: 0, repairs: 0 }] = await ctx.db
    .select({
      records: count(),
      repairs: sql<number>`count(*) filter (where ${records.type} = 'repair')`,
    })
    .from(records)
    .where(and(eq(records.equipmentId, id), visibleRecords(actor)));
  return { ...(await machineFactsOf(ctx, actor, id)), ...counts };
}

function configurationBlocks({ configuration }: MachineFacts, { t, formats }: Wording): Block[] {
  return tableOf(
    [
      { title: t('history.item'), width: 4 },
      { title: t('history.version'), width: 4 },
      { title: t('field.date'), width: 2 },
      { title: t('field.order'), width: 3 },
    ],
    configuration.map(({ item, name, version, at, number }) => [
      dotted(t(`task.option.${item}`), name),
      version,
      formats.day(at),
      number,
    ])
  );
}

function accuracyBlocks({ accuracy }: MachineFacts, { t, formats, language }: Wording): Block[] {
  return tableOf(
    [
      { title: t('history.measurement'), width: 6 },
      { title: t('field.date'), width: 3 },
      { title: t('task.column.limits'), width: 3, align: 'right' },
      { title: t('task.column.left'), width: 3, align: 'right' },
      { title: t('task.column.result'), width: 2, align: 'right' },
    ],
    accuracy.flatMap(({ label, unit, points }) =>
      points.map(({ at, value, passed, ...limits }, index): Cell[] => [
        index === 0 ? labelIn(label, language) : '',
        formats.day(at),
        limitsText({ ...limits, unit }),
        withUnit(value, unit),
        { text: t(`task.verdict.${passed ? 'ok' : 'failed'}`), tone: passed ? 'good' : 'bad' },
      ])
    )
  );
}

function indexBlocks(all: ServiceRecord[], { t, formats }: Wording): Block[] {
  return tableOf(
    [
      { title: t('field.date'), width: 14 },
      { title: t('field.order'), width: 20 },
      { title: t('field.type'), width: 18 },
      { title: t('field.resolution'), width: 48 },
    ],
    all.map(({ completedAt, number, type, engineerName, outcome, resolution }) => [
      formats.day(completedAt),
      number,
      { text: t(`orderType.${type}`), note: engineerName },
      { text: resolution, note: outcome === 'resolved' ? null : t(`outcome.${outcome}`) },
    ])
  );
}

/** A summary, then every record from the customer's copy, without its timeline and images. */
export async function historyDocument(
  ctx: Context,
  actor: Actor,
  id: string,
  language: Language
): Promise<PrintDocument> {
  const machine = await getMachine(ctx, actor, id);
  const history = await historyOf(ctx, actor, id);
  if (history.records > MAX_RECORDS_IN_HISTORY) throw new Refusal('too_large');
  const all = await readRecords(ctx, actor, eq(records.equipmentId, id), 'customer');
  const organisation = await getOrganisation(ctx, actor.orgId);
  const wording = wordingFor(language, organisation);
  const { t, formats } = wording;
  const today = calendarDateAt(ctx.now(), organisation.timeZone);
  const date = (value: string | null): string | null => value && formats.date(value);
  const warranty = warrantyOn(machine.warrantyEnd, today);

  const facts = labelled(
    [t('field.customer'), machine.customerName],
    [t('record.location'), machine.location],
    [t('history.installed'), date(machine.installDate)],
    [t('field.warranty'), warrantyText({ ...machine, warranty }, wording)],
    ...serviceCycles.map((cycle): [string, string | null] => [
      t(`history.next.${cycle}`),
      date(nextServiceDate(machine, cycle)),
    ]),
    [t('history.repairs'), String(history.repairs)],
    [t('task.downtime'), durationText(history.downtimeMinutes, t)],
    [t('task.field.hourMeter'), history.hourMeter && withUnit(history.hourMeter.value, 'h')]
  );
  return {
    language,
    letterhead: letterheadOf(organisation),
    title: t('history.title'),
    reference: dotted(machine.model, machine.serialNo),
    issuedAt: ctx.now().toISOString(),
    footer: t('history.asOf', { date: formats.date(today) }),
    blocks: [
      { kind: 'facts', facts },
      ...section(t('history.configuration'), configurationBlocks(history, wording)),
      ...section(t('record.archive'), indexBlocks(all, wording)),
      ...section(t('history.accuracy'), accuracyBlocks(history, wording)),
      ...all.flatMap((record): Block[] => [
        { kind: 'pageBreak' },
        { kind: 'heading', text: dotted(recordTitle(record, t), record.number) },
        ...workBlocks(record, wording),
        ...annexBlocks(record, wording),
        { kind: 'paragraph', text: { text: `SHA-256 ${record.contentHash}`, tone: 'muted' } },
      ]),
    ],
  };
}

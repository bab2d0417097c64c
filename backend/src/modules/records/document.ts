import type { Language, OrderEvent, ServiceRecord, Snapshot } from '@after-sales/contract';
import {
  annexFacts,
  dotted,
  eventTitle,
  recordFacts,
  recordTitle,
  unsignedText,
  wordingFor,
  type Wording,
} from '@after-sales/locales';
import { durationText, visitMinutes } from '@after-sales/rules';
import {
  letterheadOf,
  section,
  tableOf,
  type Block,
  type Cell,
  type PrintDocument,
} from '../../core/pdf';
import { reportBlocks } from './report-blocks';

function visitBlocks({ visits, completedAt }: Snapshot, { t, formats }: Wording): Block[] {
  return tableOf(
    [
      { title: t('field.type'), width: 2 },
      { title: t('record.visitStart'), width: 3 },
      { title: t('record.visitEnd'), width: 3 },
      { title: t('record.duration'), width: 2, align: 'right' },
    ],
    visits.map((visit) => [
      t(visit.remote ? 'record.remote' : 'record.onSite'),
      formats.dateTime(visit.start),
      formats.dateTime(visit.end ?? completedAt),
      durationText(visitMinutes(visit, new Date(completedAt)), t),
    ])
  );
}

function partBlocks({ parts }: Snapshot, { t }: Wording): Block[] {
  return tableOf(
    [
      { title: t('record.partCode'), width: 2 },
      { title: t('field.name'), width: 6 },
      { title: t('record.quantity'), width: 2, align: 'right' },
    ],
    parts.map(({ code, name, quantity, unit }) => [code, name, `${quantity} ${unit}`])
  );
}

function detailOf(
  event: OrderEvent,
  { description, resolution }: Snapshot,
  wording: Wording
): Cell {
  const { t, formats } = wording;
  const { lat, lng, locationFlag, deviceAt, plannedDate } = event;
  const isShownAbove = event.text === (event.kind === 'completed' ? resolution : description);
  const plan = plannedDate && `${t('field.plannedDate')} ${formats.date(plannedDate)}`;
  const lines = [
    dotted(event.assigneeName, plan),
    !isShownAbove && event.text,
    lat != null &&
      lng != null &&
      t('record.position', { lat: lat.toFixed(5), lng: lng.toFixed(5) }),
    locationFlag && t(`record.position.${locationFlag}`),
    event.clockSuspect &&
      deviceAt &&
      t('record.clockSuspect', { time: formats.dateTime(deviceAt) }),
  ];
  return lines.filter(Boolean).join('\n');
}

function stepOf(event: OrderEvent, { t }: Wording): string {
  return dotted(eventTitle(event, t), event.internal && t('record.internal'));
}

function timelineBlocks(snapshot: Snapshot, wording: Wording): Block[] {
  const { t, formats } = wording;
  return tableOf(
    [
      { title: t('record.time'), width: 21 },
      { title: t('record.step'), width: 24 },
      { title: t('field.description'), width: 55 },
    ],
    snapshot.timeline.map((event) => [
      formats.dateTime(event.at),
      {
        text: stepOf(event, wording),
        note: event.userName ?? event.contactName,
        tone: event.internal ? 'warning' : undefined,
      },
      detailOf(event, snapshot, wording),
    ])
  );
}

function photoBlocks({ timeline }: Snapshot, wording: Wording): Block[] {
  return timeline
    .filter(({ photoKeys }) => photoKeys.length > 0)
    .map((event) => ({
      kind: 'photos',
      caption: dotted(stepOf(event, wording), wording.formats.dateTime(event.at)),
      keys: event.photoKeys,
    }));
}

function signOff(snapshot: Snapshot, { t, formats }: Wording): Block {
  const { signatureKey, signerName, timeline, completedAt } = snapshot;
  const completion = timeline.find(({ kind }) => kind === 'completed');
  return {
    kind: 'signatures',
    signers: [
      {
        role: t('record.completedBy'),
        name: completion?.userName ?? '',
        remark: formats.dateTime(completedAt),
      },
      {
        role: t('record.signature'),
        name: signerName ?? '',
        imageKey: signatureKey,
        remark: signatureKey ? null : unsignedText(snapshot, t),
      },
    ],
  };
}

/** What was asked, done and used: the part of a record that a machine's history repeats. */
export function workBlocks({ snapshot }: ServiceRecord, wording: Wording): Block[] {
  const { t } = wording;
  return [
    { kind: 'facts', facts: recordFacts(snapshot, wording) },
    ...section(t('record.request'), [{ kind: 'paragraph', text: snapshot.description }]),
    ...section(t('field.resolution'), [{ kind: 'paragraph', text: snapshot.resolution }]),
    ...reportBlocks(snapshot.report, wording),
    ...section(t('record.parts'), partBlocks(snapshot, wording)),
  ];
}

export function annexBlocks({ annexes }: ServiceRecord, wording: Wording): Block[] {
  const { t, formats } = wording;
  const blocks = annexes.flatMap((annex, at): Block[] => [
    {
      kind: 'heading',
      minor: true,
      text: dotted(
        `${at + 1}. ${t(`annex.${annex.kind}`)}`,
        formats.dateTime(annex.at),
        annex.authorName,
        annex.internal && t('record.internal')
      ),
    },
    { kind: 'facts', facts: annexFacts(annex, wording) },
  ]);
  return section(t('record.annexes'), blocks);
}

function correctionNotice({ annexes }: ServiceRecord, { t }: Wording): Block[] {
  if (!annexes.some(({ kind }) => kind === 'correction')) return [];
  return [
    { kind: 'paragraph', text: { text: t('record.corrected'), tone: 'warning', bold: true } },
  ];
}

/** It draws only what the given copy holds, so a customer's cannot leak what was taken out of it. */
export function recordDocument(record: ServiceRecord, language: Language): PrintDocument {
  const { snapshot } = record;
  const wording = wordingFor(language, snapshot.organisation);
  const { t } = wording;
  return {
    language,
    letterhead: letterheadOf(snapshot.organisation),
    title: recordTitle(snapshot, t),
    reference: snapshot.number,
    stamp: t(`record.copy.${record.copy}`),
    issuedAt: record.annexes.at(-1)?.at ?? snapshot.completedAt,
    footer: `SHA-256 ${record.contentHash}`,
    blocks: [
      ...correctionNotice(record, wording),
      ...workBlocks(record, wording),
      ...section(t('record.visits'), visitBlocks(snapshot, wording)),
      ...section(t('record.timeline'), timelineBlocks(snapshot, wording)),
      ...section(t('field.photos'), photoBlocks(snapshot, wording)),
      ...section(t('record.signOff'), [signOff(snapshot, wording)]),
      ...annexBlocks(record, wording),
    ],
  };
}

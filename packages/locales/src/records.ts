import {
  ratingItems,
  type Annex,
  type Language,
  type OrderEvent,
  type Snapshot,
} from '@after-sales/contract';
import { formatsFor, type Formats } from './formats';
import { translators, type Translate } from './translate';

// How a record reads, the same in the app, on the tracking page and in print.

export interface Wording {
  language: Language;
  t: Translate;
  formats: Formats;
}

export function wordingFor(language: Language, place: Snapshot['organisation']): Wording {
  return { language, t: translators[language], formats: formatsFor(language, place) };
}

export interface LabelledText {
  label: string;
  value: string;
  /** Free text, which needs a line of its own. */
  wide?: boolean;
}

type Given = string | null | undefined;

export const dotted = (...parts: (Given | false)[]): string => parts.filter(Boolean).join(' · ');

/** The pairs that have a value. */
export function labelled(
  ...pairs: [label: string, value: Given, wide?: boolean][]
): LabelledText[] {
  return pairs.flatMap(([label, value, wide]) => (value ? [{ label, value, wide }] : []));
}

export function eventTitle({ kind, contactName, remote }: OrderEvent, t: Translate): string {
  if (contactName) return t(kind === 'created' ? 'event.reported' : 'event.reportedAgain');
  return t(remote ? 'event.remoteCheckIn' : `event.${kind}`);
}

export const recordTitle = ({ type }: Pick<Snapshot, 'type'>, t: Translate): string =>
  t('record.title', { type: t(`orderType.${type}`) });

export function unsignedText({ noSignatureReason: reason }: Snapshot, t: Translate): string {
  return reason ? t('record.unsignedBecause', { reason }) : t('record.unsigned');
}

export function warrantyText(
  { warranty, warrantyEnd }: Pick<NonNullable<Snapshot['machine']>, 'warranty' | 'warrantyEnd'>,
  { t, formats }: Wording
): string {
  if (warranty === 'unknown' || !warrantyEnd) return t('warranty.unknown');
  return t(`record.warranty.${warranty}`, { date: formats.date(warrantyEnd) });
}

export function recordFacts(snapshot: Snapshot, wording: Wording): LabelledText[] {
  const { t, formats } = wording;
  const { customer, machine, faultType } = snapshot;
  return labelled(
    [t('field.customer'), customer.name],
    [t('record.contact'), dotted(snapshot.contactName, snapshot.contactPhone)],
    [t('field.address'), customer.address],
    [t('record.location'), machine?.location],
    [t('field.model'), machine?.model],
    [t('field.serialNo'), machine?.serialNo],
    [t('field.warranty'), machine && warrantyText(machine, wording)],
    [t('field.engineer'), snapshot.engineer?.name],
    [t('record.created'), formats.dateTime(snapshot.createdAt)],
    [t('record.completed'), formats.dateTime(snapshot.completedAt)],
    [t('record.outcome'), t(`outcome.${snapshot.outcome}`)],
    [t('field.faultType'), faultType && t(`faultType.${faultType}`)],
    [t('record.followUpOf'), snapshot.followUpOf?.number]
  );
}

export function annexFacts({ kind, content }: Annex, { t, formats }: Wording): LabelledText[] {
  const amounts = ['customerPays', 'companyBears', 'total'] as const;
  return labelled(
    [t('annex.number'), content.number],
    ...amounts.map((name): [string, Given] => {
      const amount = content[name];
      return [t(`annex.${name}`), amount && formats.money(amount)];
    }),
    ...ratingItems.map((item): [string, Given] => {
      const stars = content[item];
      return [t(`rating.${item}`), stars ? `${stars} / 5` : null];
    }),
    [t(kind === 'correction' ? 'record.correctionText' : 'annex.comment'), content.text, true],
    [t('field.reason'), content.reason, true]
  );
}

import type { CostLine, CostNote, Language } from '@after-sales/contract';
import { costLineQuantity, costLineTitle, formatsFor, translators } from '@after-sales/locales';
import { approvedOf } from '@after-sales/rules';
import type { Block, Cell, Column, Fact, PrintDocument, Table } from '../../core/pdf';
import type { StatementRow } from './tables';

// Everything printed here is frozen, so a reprint in the same language is the same document.

function wording(statement: StatementRow, language: Language) {
  const { timeZone } = statement.details;
  const formats = formatsFor(language, { timeZone, currency: statement.currency });
  return { t: translators[language], formats };
}

type Issued = Pick<CostNote, 'number' | 'issuedAt' | 'issuedByName'>;

function documentOf(
  statement: StatementRow,
  language: Language,
  { number, issuedAt, issuedByName }: Issued,
  { blocks, ...heading }: Pick<PrintDocument, 'title' | 'stamp' | 'blocks'>
): PrintDocument {
  const { t, formats } = wording(statement, language);
  const { organisation, customerAddress, orderType, engineerName, completedAt } = statement.details;
  const known = (label: string, value: string | null): Fact[] => (value ? [{ label, value }] : []);
  const facts: Fact[] = [
    {
      label: t('field.customer'),
      value: { text: statement.customerName, bold: true, note: customerAddress },
      wide: true,
    },
    { label: t('field.order'), value: statement.orderNumber },
    { label: t('field.type'), value: t(`orderType.${orderType}`) },
    ...known(t('field.model'), statement.model),
    ...known(t('field.serialNo'), statement.serialNo),
    ...known(t('field.engineer'), engineerName),
    ...known(t('cost.completed'), completedAt && formats.day(completedAt)),
    { label: t('statement.issuedBy'), value: issuedByName },
    { label: t('field.date'), value: formats.day(issuedAt) },
  ];
  return {
    ...heading,
    language,
    letterhead: {
      name: organisation.name,
      lines: [organisation.address, organisation.servicePhone],
    },
    reference: number,
    issuedAt,
    blocks: [{ kind: 'facts', facts }, ...blocks],
    footer: t('statement.notInvoice'),
  };
}

export function statementDocument(
  statement: StatementRow,
  lines: readonly CostLine[],
  copy: 'customer' | 'internal',
  language: Language
): PrintDocument {
  const { t, formats } = wording(statement, language);
  const internal = copy === 'internal';
  const ifInternal = <Item>(...items: Item[]): Item[] => (internal ? items : []);

  const columns: Column[] = [
    { title: t('cost.item'), width: 5 },
    ...ifInternal({ title: t('cost.payer'), width: 2.4 }),
    { title: t('cost.quantity'), width: 1.6, align: 'right' },
    { title: t('cost.unitPrice'), width: 2.4, align: 'right' },
    { title: t('cost.amount'), width: 2.6, align: 'right' },
  ];
  const rowOf = (line: CostLine): Cell[] => {
    const remarks = [
      line.note,
      ...ifInternal(line.paidByEngineer && t('cost.paidByEngineer'), line.rejectionReason),
    ];
    return [
      { text: costLineTitle(line, t), note: remarks.filter(Boolean).join(' · ') },
      ...ifInternal({ text: t(`payer.${line.payer}`), note: line.payerReason }),
      costLineQuantity(line, t),
      formats.money(line.unitPrice),
      formats.money(line.amount),
    ];
  };
  const sum = (label: string, amount: string, bold = false) => ({
    label,
    value: formats.money(amount),
    bold,
  });
  const totals: Table['totals'] = internal
    ? [
        sum(t('cost.customerPays'), statement.customerPays),
        sum(t('cost.companyBears'), statement.companyBears),
        sum(t('cost.total'), statement.total, true),
      ]
    : [sum(t('statement.amountDue'), statement.customerPays, true)];

  const charged = approvedOf(lines).filter(({ payer }) => internal || payer === 'customer');
  const rejected = lines.filter(({ status }) => internal && status === 'rejected');
  const blocks: Block[] = [
    { kind: 'heading', text: t('statement.charges') },
    {
      kind: 'table',
      columns,
      rows:
        charged.length > 0
          ? charged.map(rowOf)
          : [columns.map((_, at) => (at === 0 ? t('statement.noCharges') : ''))],
      totals,
    },
  ];
  if (rejected.length > 0) {
    blocks.push(
      { kind: 'heading', text: t('statement.rejected') },
      { kind: 'table', columns, rows: rejected.map(rowOf) }
    );
  }
  const stamp = t(`statement.${copy}Copy`);
  return documentOf(statement, language, statement, { title: t('statement.title'), stamp, blocks });
}

export function noteDocument(
  statement: StatementRow,
  note: CostNote,
  language: Language
): PrintDocument {
  const { t, formats } = wording(statement, language);
  const amount = formats.money(note.amount);
  return documentOf(statement, language, note, {
    title: t(`costNote.${note.kind}`),
    stamp: t(note.payer === 'customer' ? 'statement.customerCopy' : 'statement.internalCopy'),
    blocks: [
      { kind: 'heading', text: t('costNote.corrects', { number: statement.number }) },
      {
        kind: 'table',
        columns: [
          { title: t('field.reason'), width: 6 },
          { title: t('cost.category'), width: 2 },
          { title: t('cost.payer'), width: 2 },
          { title: t('cost.amount'), width: 2.6, align: 'right' },
        ],
        rows: [[note.reason, t(`costCategory.${note.category}`), t(`payer.${note.payer}`), amount]],
        totals: [{ label: t('cost.total'), value: amount, bold: true }],
      },
    ],
  });
}

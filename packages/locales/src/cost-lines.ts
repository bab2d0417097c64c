import type { CostLine } from '@after-sales/contract';
import type { Translate } from './translate';

type NamedLine = Pick<CostLine, 'category' | 'rate' | 'label' | 'returnOfId'>;

/** What a cost line is called on screens, statements and exports. */
export function costLineTitle(line: NamedLine, t: Translate): string {
  if (line.label) return line.returnOfId ? t('cost.returned', { part: line.label }) : line.label;
  if (line.rate) return t(`rate.${line.rate}`);
  return line.category === 'travel' ? t('cost.expense') : t(`costCategory.${line.category}`);
}

export function costLineQuantity(line: Pick<CostLine, 'quantity' | 'rate'>, t: Translate): string {
  return line.rate ? `${line.quantity} ${t(`rateUnit.${line.rate}`)}` : line.quantity;
}

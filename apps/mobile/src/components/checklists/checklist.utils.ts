import type { Checklist, OrderType } from '@after-sales/contract';
import type { Translate } from '@after-sales/locales';
import { rowsOf, versionText } from '@after-sales/rules';
import type { Href } from 'expo-router';

export function checklistHref(type: OrderType, model: string | null): Href {
  return `/settings/checklists/${type}${model ? `?model=${encodeURIComponent(model)}` : ''}`;
}

export function describeChecklist(checklist: Checklist, t: Translate): string {
  const name = versionText(checklist.version, t);
  return `${name} · ${t('checklist.rows', { count: rowsOf(checklist).length })}`;
}

/** Puts an item at an index, which may be the end; with no item, removes the one there. */
export function withItem<Item>(items: Item[], index: number, item?: Item): Item[] {
  return [...items.slice(0, index), ...(item ? [item] : []), ...items.slice(index + 1)];
}

export function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const others = withItem(items, from);
  return [...others.slice(0, to), ...items.slice(from, from + 1), ...others.slice(to)];
}

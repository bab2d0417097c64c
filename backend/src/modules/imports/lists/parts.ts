import { CATEGORY_SEPARATOR, type PartCategory } from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import { hasAnyCode } from '../../../core/database/bulk';
import { newId } from '../../../core/tokens';
import { addCategories, allCategories, listParts, saveParts } from '../../parts/service';
import { parts } from '../../parts/tables';
import type { List } from './list.types';
import { groupBy, keyOf, rowMatcher } from './matching';

type Category = Pick<PartCategory, 'id' | 'name' | 'parentId' | 'path'>;

const codeKey = ({ code }: { code: string }): string => code.toLowerCase();

/** Finds a category by its path or its bare name, and plans those that are missing. */
function categoryFinder(stored: Category[]) {
  const byPath = new Map(stored.map((category) => [keyOf(category.path), category]));
  const byName = groupBy(stored, ({ name }) => keyOf(name));
  const added: Category[] = [];

  function childOf(parent: Category | undefined, name: string): Category {
    const path = parent ? parent.path + CATEGORY_SEPARATOR + name : name;
    const known = byPath.get(keyOf(path));
    if (known) return known;
    const category = { id: newId(), name, parentId: parent?.id ?? null, path };
    byPath.set(keyOf(path), category);
    added.push(category);
    return category;
  }

  /** Nothing, if several have that name. */
  function find(names: string[]): Category | undefined {
    const key = keyOf(names.join(CATEGORY_SEPARATOR));
    const exact = byPath.get(key);
    const matches = exact ? [exact] : byName.get(key);
    if (matches) return matches.length === 1 ? matches[0] : undefined;
    return names.reduce(childOf, undefined);
  }

  return { find, takeAdded: () => added.splice(0) };
}

export const partList: List<'parts'> = {
  async planner(ctx, actor, refuse) {
    const matcher = rowMatcher(codeKey, refuse);
    const categories = categoryFinder(await allCategories(ctx, actor));
    return async (checked) => {
      const codes = checked.map(({ values }) => values.code);
      const stored = await ctx.db
        .select({ id: parts.id, code: parts.code })
        .from(parts)
        .where(hasAnyCode(parts, parts.code, actor, codes));
      const rows = checked.flatMap(matcher.among(stored)).flatMap((row) => {
        const names = row.values.category;
        const categoryId = names && categories.find(names)?.id;
        if (!names || categoryId) return [{ ...row, values: { ...row.values, categoryId } }];
        refuse(row.row, 'import.row.severalNamed', { name: names.join(CATEGORY_SEPARATOR) });
        return [];
      });
      const added = categories.takeAdded();
      return {
        rows,
        alsoCreated: added.map(({ path }) => path),
        async save() {
          await addCategories(ctx, actor, added);
          await saveParts(ctx, actor, rows, translators[actor.language]('import.title'));
        },
      };
    };
  },
  async page(ctx, actor, paging) {
    const paths = new Map((await allCategories(ctx, actor)).map(({ id, path }) => [id, path]));
    const { items, nextCursor } = await listParts(ctx, actor, { ...paging, sort: 'code' });
    return {
      items: items.map((part) => ({ ...part, category: paths.get(part.categoryId ?? '') })),
      nextCursor,
    };
  },
};

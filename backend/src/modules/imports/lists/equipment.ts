import { hasAnyCode } from '../../../core/database/bulk';
import { newId } from '../../../core/tokens';
import { saveCustomers } from '../../customers/service';
import { listMachines, saveMachines } from '../../equipment/service';
import { equipment } from '../../equipment/tables';
import { customerNames } from './customers';
import type { List } from './list.types';
import { groupBy, keyOf, rowMatcher } from './matching';

const serialKey = ({ serialNo }: { serialNo: string }): string => serialNo.toLowerCase();

export const equipmentList: List<'equipment'> = {
  async planner(ctx, actor, refuse) {
    const matcher = rowMatcher(serialKey, refuse);
    const byName = groupBy(await customerNames(ctx, actor), ({ name }) => keyOf(name));
    const unsaved: { id: string; name: string }[] = [];

    function customersNamed(name: string): { id: string }[] {
      const known = byName.get(keyOf(name));
      if (known) return known;
      const customer = { id: newId(), name };
      unsaved.push(customer);
      byName.set(keyOf(name), [customer]);
      return [customer];
    }

    return async (checked) => {
      const serials = checked.map(({ values }) => values.serialNo);
      const stored = await ctx.db
        .select({ id: equipment.id, serialNo: equipment.serialNo, owner: equipment.customerId })
        .from(equipment)
        .where(hasAnyCode(equipment, equipment.serialNo, actor, serials));
      const owners = new Map(stored.map(({ id, owner }) => [id, owner]));
      const rows = checked.flatMap(matcher.among(stored)).flatMap((row) => {
        const name = row.values.customer;
        const namesakes = customersNamed(name);
        // Among namesakes a machine stays with the customer that it has.
        const owner = namesakes.find(
          ({ id }) => namesakes.length === 1 || id === owners.get(row.id)
        );
        if (owner) return [{ ...row, values: { ...row.values, customerId: owner.id } }];
        refuse(row.row, 'import.row.severalNamed', { name });
        return [];
      });
      const added = unsaved.splice(0);
      return {
        rows,
        alsoCreated: added.map(({ name }) => name),
        async save() {
          const newCustomers = added.map(({ id, name }) => ({
            id,
            exists: false,
            values: { name },
          }));
          await saveCustomers(ctx, actor, newCustomers);
          await saveMachines(ctx, actor, rows);
        },
      };
    };
  },
  async page(ctx, actor, paging) {
    const { items, nextCursor } = await listMachines(ctx, actor, { ...paging, sort: 'serialNo' });
    return { items: items.map((item) => ({ ...item, customer: item.customerName })), nextCursor };
  },
};

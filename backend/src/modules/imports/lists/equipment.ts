import { and, eq } from 'drizzle-orm';
import { isAnyOfIgnoringCase } from '../../../core/database/bulk';
import { newId } from '../../../core/tokens';
import { saveCustomers } from '../../customers/service';
import { listMachines, saveMachines } from '../../equipment/service';
import { equipment } from '../../equipment/tables';
import { customerNames } from './customers';
import type { List } from './list.types';
import { groupBy, keyOf, matchRows } from './matching';

const serialKey = ({ serialNo }: { serialNo: string }): string => serialNo.toLowerCase();

export const equipmentList: List<'equipment'> = {
  async plan(ctx, actor, checked, refuse) {
    const serials = checked.map(({ values }) => values.serialNo);
    const stored = await ctx.db
      .select({ id: equipment.id, serialNo: equipment.serialNo, owner: equipment.customerId })
      .from(equipment)
      .where(
        and(eq(equipment.orgId, actor.orgId), isAnyOfIgnoringCase(equipment.serialNo, serials))
      );
    const owners = new Map(stored.map(({ id, owner }) => [id, owner]));
    const byName = groupBy(await customerNames(ctx, actor), ({ name }) => keyOf(name));
    const added: { id: string; name: string }[] = [];

    function customersNamed(name: string): { id: string }[] {
      const known = byName.get(keyOf(name));
      if (known) return known;
      const customer = { id: newId(), name };
      added.push(customer);
      byName.set(keyOf(name), [customer]);
      return [customer];
    }

    const rows = matchRows(checked, stored, serialKey, refuse).flatMap((row) => {
      const name = row.values.customer;
      const namesakes = customersNamed(name);
      // Among namesakes a machine stays with the customer that it has.
      const owner = namesakes.find(({ id }) => namesakes.length === 1 || id === owners.get(row.id));
      if (owner) return [{ ...row, values: { ...row.values, customerId: owner.id } }];
      refuse(row.row, 'import.row.severalNamed', { name });
      return [];
    });

    return {
      rows,
      alsoCreated: added.map(({ name }) => name),
      async save() {
        const newCustomers = added.map(({ id, name }) => ({ id, exists: false, values: { name } }));
        await saveCustomers(ctx, actor, newCustomers);
        await saveMachines(ctx, actor, rows);
      },
    };
  },
  async page(ctx, actor, paging) {
    const { items, nextCursor } = await listMachines(ctx, actor, { ...paging, sort: 'serialNo' });
    return { items: items.map((item) => ({ ...item, customer: item.customerName })), nextCursor };
  },
};

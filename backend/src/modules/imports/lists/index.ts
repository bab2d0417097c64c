import type { ImportKind } from '@after-sales/contract';
import { customerList } from './customers';
import { equipmentList } from './equipment';
import { faultEntryList } from './fault-entries';
import type { List } from './list.types';
import { partList } from './parts';

export const lists: { [Kind in ImportKind]: List<Kind> } = {
  customers: customerList,
  equipment: equipmentList,
  parts: partList,
  'fault-entries': faultEntryList,
};

import type { ImportKind } from '@after-sales/contract';
import type { Href } from 'expo-router';

export const listAddresses: Record<ImportKind, Href> = {
  customers: '/customers',
  equipment: '/equipment',
  parts: '/parts',
  'fault-entries': '/knowledge',
};

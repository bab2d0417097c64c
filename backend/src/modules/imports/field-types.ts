import type { ImportField } from '@after-sales/contract';

export type FieldType = 'date' | 'number' | 'switch' | 'tags' | 'code' | 'phone';

/** Every other field is text. */
export const fieldTypes: Partial<Record<ImportField, FieldType>> = {
  installDate: 'date',
  warrantyEnd: 'date',
  lastMaintenanceDate: 'date',
  lastInspectionDate: 'date',
  maintenanceIntervalDays: 'number',
  inspectionIntervalDays: 'number',
  unitPrice: 'number',
  stock: 'number',
  minStock: 'number',
  active: 'switch',
  tags: 'tags',
  serialNo: 'code',
  code: 'code',
  contactPhone: 'phone',
};

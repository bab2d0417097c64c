import type { Module } from '../core/http/router';
import { alertsModule } from './alerts/routes';
import { authModule } from './auth/routes';
import { backupsModule } from './backups/routes';
import { costsModule } from './costs/routes';
import { customersModule } from './customers/routes';
import { documentsModule } from './documents/routes';
import { equipmentModule } from './equipment/routes';
import { faultEntriesModule } from './fault-entries/routes';
import { importsModule } from './imports/routes';
import { mediaModule } from './media/routes';
import { notificationsModule } from './notifications/routes';
import { ordersModule } from './orders/routes';
import { organisationModule } from './organisation/routes';
import { partsModule } from './parts/routes';
import { passkeysModule } from './passkeys/routes';
import { recordsModule } from './records/routes';
import { reportsModule } from './reports/routes';
import { statisticsModule } from './statistics/routes';
import { systemModule } from './system/routes';
import { tasksModule } from './tasks/routes';
import { usersModule } from './users/routes';

/** Hook listeners run in this order. */
export const modules: readonly Module[] = [
  systemModule,
  backupsModule,
  organisationModule,
  authModule,
  passkeysModule,
  usersModule,
  customersModule,
  equipmentModule,
  faultEntriesModule,
  mediaModule,
  documentsModule,
  notificationsModule,
  ordersModule,
  // Before any module that moves a machine's dates on completion, which would remove the alert.
  alertsModule,
  reportsModule,
  tasksModule,
  partsModule,
  recordsModule,
  costsModule,
  statisticsModule,
  importsModule,
];

import { sql } from 'drizzle-orm';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { users } from '../users/tables';
import { workOrders } from './tables';

/** An order as lists show it, once its customer, machine and assignee are joined. */
export const summaryColumns = {
  id: workOrders.id,
  orgId: workOrders.orgId,
  number: workOrders.number,
  type: workOrders.type,
  status: workOrders.status,
  source: workOrders.source,
  urgency: workOrders.urgency,
  description: workOrders.description,
  equipmentId: workOrders.equipmentId,
  serialNo: equipment.serialNo,
  model: equipment.model,
  customerId: workOrders.customerId,
  customerName: customers.name,
  assigneeId: workOrders.assigneeId,
  assigneeName: users.name,
  assigneeInactive: sql<boolean>`coalesce(not ${users.active} or ${users.role} <> 'engineer', false)`,
  dueDate: workOrders.dueDate,
  plannedDate: workOrders.plannedDate,
  createdAt: workOrders.createdAt,
  dispatchedAt: workOrders.dispatchedAt,
  declinedAt: workOrders.declinedAt,
  checkedInAt: workOrders.checkedInAt,
  completedAt: workOrders.completedAt,
  ratedAt: workOrders.ratedAt,
  outcome: workOrders.outcome,
  version: workOrders.version,
};

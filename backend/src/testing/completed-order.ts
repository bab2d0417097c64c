import { orderRoutes, type Order, type RouteInput } from '@after-sales/contract';
import { builtInChecklist } from '@after-sales/rules';
import { sampleReport } from '../modules/tasks/service';
import type { Company } from './company';

type Completion = Extract<RouteInput<typeof orderRoutes.addEvent>['body'], { kind: 'completed' }>;

/** Completes an order that is under way, with a fully filled report unless another is given. */
export function completeOrder(
  company: Company,
  { id, type }: Order,
  completion: Partial<Completion> = {}
): Promise<Order> {
  const now = company.server.ctx.now().toISOString();
  const report = sampleReport(type, builtInChecklist(type), () => 0.5, now);
  return company.engineer.call(orderRoutes.addEvent, {
    params: { id },
    body: { kind: 'completed', resolution: 'Done and tested', report, ...completion },
  });
}

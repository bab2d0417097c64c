import {
  finishedStatuses,
  openStatuses,
  orderRoutes,
  userRoutes,
  type OrderSummary,
} from '@after-sales/contract';
import { fromCalendarDate, plusDays } from '@after-sales/rules';
import { useEffect } from 'react';
import type { QueryProgress } from '@/components/common/QueryState';
import { useApiList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';

export interface EngineerWeek {
  id: string;
  name: string;
  orders: OrderSummary[];
}

/** Monday to Sunday of the week that holds the day. */
export function weekOf(day: string): string[] {
  const sinceMonday = (fromCalendarDate(day).getDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => plusDays(day, index - sinceMonday));
}

/** Every active engineer, and any former one who still holds an order planned for the week. */
export function useWeekPlan(week: string[]): QueryProgress & { data: EngineerWeek[] | undefined } {
  const staff = useApiQuery(userRoutes.list, {
    query: { role: 'engineer', active: true, limit: 200 },
  });
  const status = [...openStatuses, ...finishedStatuses].join();
  const planned = useApiList(orderRoutes.list, {
    query: { status, plannedFrom: week[0], plannedTo: week.at(-1), sort: 'createdAt', limit: 200 },
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = planned;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  if (!staff.data) return { ...staff, data: undefined };
  if (!planned.data || planned.isPlaceholderData) return { ...planned, data: undefined };
  const engineers = new Map<string, EngineerWeek>(
    staff.data.items.map(({ id, name }) => [id, { id, name, orders: [] }])
  );
  for (const order of planned.items) {
    const { assigneeId: id, assigneeName: name } = order;
    if (!id || !name) continue;
    if (!engineers.has(id)) engineers.set(id, { id, name, orders: [] });
    engineers.get(id)?.orders.push(order);
  }
  return { ...planned, data: [...engineers.values()] };
}

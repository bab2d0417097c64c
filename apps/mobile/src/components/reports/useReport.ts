import {
  checklistSchema,
  orderRoutes,
  taskReportRoutes,
  taskReportSchema,
  type FilledReport,
  type ReportKit,
} from '@after-sales/contract';
import { downtimeMinutesOf, isOpen } from '@after-sales/rules';
import { useMemo } from 'react';
import { z } from 'zod';
import type { QueryProgress } from '@/components/common/QueryState';
import { useAccount } from '@/hooks/useAccount';
import { useLocalData } from '@/hooks/useLocalData';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { usePendingSteps } from '@/hooks/usePendingSteps';
import type { LocalOrder } from '@/lib/offline';

export const reportDraftKey = (orderId: string): string => `report.v1:${orderId}`;

/** The checklist is kept with the draft, so that a newer version never replaces it mid-job. */
const draftSchema = z.object({ checklist: checklistSchema, report: taskReportSchema });
export type ReportDraft = z.infer<typeof draftSchema>;

const NO_HISTORY = {
  previous: {},
  downtimeMinutes: null,
  repeatOf: null,
  lastHourMeter: null,
  earlierRepairs: [],
};

export function useMayFillReport(order: LocalOrder): boolean {
  return useAccount().user.id === order.assigneeId && isOpen(order.status);
}

/** The order's report: the server's, unless this device holds a newer one. */
export function useReport(order: LocalOrder): QueryProgress & { data: ReportKit | undefined } {
  const query = useOfflineQuery(taskReportRoutes.kit, { params: { id: order.id } });
  const mayFill = useMayFillReport(order);
  const saved = useLocalData((shelves) => shelves.drafts.get(reportDraftKey(order.id)));
  const steps = usePendingSteps(orderRoutes.addEvent, order.id);
  const kit = query.data;
  const data = useMemo(() => {
    const signed = steps.flatMap(({ body }) => (body.kind === 'completed' && body.report) || []);
    const typed = mayFill && saved ? draftSchema.safeParse(JSON.parse(saved)).data : undefined;
    if (!kit) return typed && { ...NO_HISTORY, ...typed };
    const isNewer = (typed?.report.editedAt ?? '') >= (kit.report.editedAt ?? '');
    const own: Partial<FilledReport> | undefined =
      typed && isNewer ? typed : signed[0] && { report: signed[0] };
    if (!own?.report) return kit;
    return { ...kit, ...own, downtimeMinutes: downtimeMinutesOf(own.report) };
  }, [kit, mayFill, saved, steps]);
  return { data, error: query.error, isFetching: query.isFetching, refetch: query.refetch };
}

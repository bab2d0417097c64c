import { taskReportRoutes, type TaskReport } from '@after-sales/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useLocalDraft } from '@/hooks/useLocalDraft';
import { useT } from '@/hooks/useT';
import { enqueue } from '@/lib/offline';
import { reportDraftKey, type ReportDraft } from '../useReport';

const SEND_AFTER_MS = 2000;

export type EditReport = (change: (report: TaskReport) => Partial<TaskReport>) => void;

interface ReportEditor extends ReportDraft {
  edit: EditReport;
  /** Why the draft could not be put in the queue. */
  error: unknown;
}

/** Every change is written to the device at once, and queued for the server after a pause. */
export function useReportEditor(orderId: string, start: ReportDraft): ReportEditor {
  const t = useT();
  const { setText } = useLocalDraft(reportDraftKey(orderId));
  const [checklist, setChecklist] = useState(start.checklist);
  const [report, setReport] = useState(start.report);
  const [error, setError] = useState<unknown>();
  const latest = useRef(report);
  const queued = useRef(report);

  // The form opens on the device's copy; a draft from another device may arrive a moment later.
  useEffect(() => {
    if ((start.report.editedAt ?? '') <= (latest.current.editedAt ?? '')) return;
    latest.current = queued.current = start.report;
    setReport(start.report);
    setChecklist(start.checklist);
  }, [start]);

  const edit = useCallback<EditReport>(
    (change) => {
      const before = latest.current;
      // Never earlier than the last edit, even if the device's clock is.
      const time = Math.max(Date.now(), Date.parse(before.editedAt ?? '') + 1 || 0);
      latest.current = { ...before, ...change(before), editedAt: new Date(time).toISOString() };
      setReport(latest.current);
      setText(JSON.stringify({ checklist, report: latest.current }));
    },
    [checklist, setText]
  );

  const send = useCallback(() => {
    if (queued.current === latest.current) return;
    queued.current = latest.current;
    enqueue({
      route: taskReportRoutes.saveDraft,
      input: { params: { id: orderId }, body: latest.current },
      workOrderId: orderId,
      label: t('taskReport.title'),
      replaces: reportDraftKey(orderId),
    }).then(() => setError(undefined), setError);
  }, [orderId, t]);

  useEffect(() => {
    const timer = setTimeout(send, SEND_AFTER_MS);
    return () => clearTimeout(timer);
  }, [report, send]);
  useFocusEffect(useCallback(() => send, [send]));

  return { checklist, report, edit, error };
}

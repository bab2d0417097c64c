import { equipmentRoutes, type RouteInput } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Button, Card, EmptyState, InlineError, Row, Sheet, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { labelPage, LABELS_PER_PAGE } from '@/lib/labels/label-page';
import { printPage, sharePage } from '@/lib/labels/print-page';
import { ReachNotice } from './ReachNotice';

/** The most whole pages that one list call returns. */
const BATCH = 16 * LABELS_PER_PAGE;

interface LabelSheetProps {
  filter: RouteInput<typeof equipmentRoutes.list>['query'];
  onClose: () => void;
}

/** Prints the labels of a filtered list, a batch at a time. */
export function LabelSheet({ filter, onClose }: LabelSheetProps): ReactElement {
  const t = useT();
  const { organisation } = useAccount();
  const [cursors, setCursors] = useState<string[]>([]);
  const query = { ...filter, active: true, limit: BATCH, cursor: cursors.at(-1) };
  // A cached batch could hold a code that has since been replaced.
  const batch = useApiQuery(equipmentRoutes.list, { query }, { gcTime: 0 });
  const output = useMutation({
    mutationFn: async (send: typeof sharePage) =>
      send(await labelPage(batch.data?.items ?? [], organisation, t), t('label.title')),
  });
  const before = cursors.length * BATCH;

  return (
    <Sheet title={t('label.title')} onClose={onClose}>
      <QueryState query={batch} rows={1}>
        {({ items: [first, ...others], nextCursor }) =>
          first ? (
            <>
              <Text variant="small" color="secondary">
                {t('label.sheetHint')}
              </Text>
              <ReachNotice reportUrl={first.reportUrl} />
              <Card gap="xs">
                <Text variant="strong">
                  {t('label.range', { from: before + 1, to: before + others.length + 1 })}
                </Text>
                <Text variant="mono" color="secondary">
                  {[first, ...others.slice(-1)].map(({ serialNo }) => serialNo).join(' … ')}
                </Text>
              </Card>
              <InlineError error={output.error} />
              <Row>
                <Button
                  grow
                  icon="print-outline"
                  label={t('label.print')}
                  loading={output.isPending}
                  onPress={() => output.mutate(printPage)}
                />
                <Button
                  grow
                  variant="outline"
                  icon="share-outline"
                  label={t('label.share')}
                  onPress={() => output.mutate(sharePage)}
                />
              </Row>
              <Row wrap justify="space-between">
                {cursors.length > 0 && (
                  <Button
                    compact
                    variant="ghost"
                    label={t('label.previousBatch')}
                    onPress={() => setCursors(cursors.slice(0, -1))}
                  />
                )}
                {nextCursor !== null && (
                  <Button
                    compact
                    variant="ghost"
                    label={t('label.nextBatch')}
                    onPress={() => setCursors([...cursors, nextCursor])}
                  />
                )}
              </Row>
            </>
          ) : (
            <EmptyState
              icon="qr-code-outline"
              title={t('common.noMatches')}
              hint={t('label.sheetHint')}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}

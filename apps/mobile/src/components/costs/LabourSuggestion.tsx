import { costLineRoutes } from '@after-sales/contract';
import type { Visit } from '@after-sales/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, InlineError, Notice, Row } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { newId } from '@/lib/ids';
import { useCostWrite } from './useCostWrite';
import { useRateCard } from './useOrderLines';

interface LabourSuggestionProps {
  workOrderId: string;
  visit: Visit;
  hours: string;
  onAdjust: () => void;
}

/** A visit's hours, which become a line with one tap. */
export function LabourSuggestion({
  workOrderId,
  visit,
  hours,
  onAdjust,
}: LabourSuggestionProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const write = useCostWrite();
  const priced = Boolean(useRateCard()?.labourHour);
  // One id for as long as the suggestion shows, so that a double tap adds one line.
  const [id] = useState(newId);
  const label = t('costs.addHours', { hours });
  const adding = useMutation({
    mutationFn: () =>
      write({
        route: costLineRoutes.create,
        input: {
          body: {
            id,
            workOrderId,
            category: 'labour',
            rate: 'labourHour',
            quantity: hours,
            visitId: visit.id,
          },
        },
        workOrderId,
        label: `${t('rate.labourHour')}, ${hours} ${t('rateUnit.labourHour')}`,
      }),
  });
  const times = {
    start: formats.dateTime(visit.start),
    end: formats.time(visit.end ?? visit.start),
  };
  return (
    <Notice icon="timer-outline" title={t('costs.suggested')} message={t('costs.visit', times)}>
      <InlineError error={adding.error} />
      <Row wrap>
        <Button
          compact
          variant="outline"
          icon="add"
          label={label}
          loading={adding.isPending}
          onPress={priced ? () => adding.mutate() : onAdjust}
        />
        {priced && <Button compact variant="ghost" label={t('costs.adjust')} onPress={onAdjust} />}
      </Row>
    </Notice>
  );
}

import { memo, type ReactElement, type ReactNode } from 'react';
import { PhotoRow } from '@/components/media';
import { IconButton, Row, Stack, Text } from '@/components/ui';
import type { Step } from '@/db/stored.schema';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { linesOf } from '@/lib/offline/step-content';
import { useQueueActions } from './useQueueActions';

interface StepRowProps {
  step: Step;
  /** Said after the step's time. */
  detail?: string;
  /** Buttons to put before Discard. */
  children?: ReactNode;
}

/** A queued step with everything that its author put into it. */
export const StepRow = memo(function StepRow({
  step,
  detail,
  children,
}: StepRowProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { discard } = useQueueActions();
  const lines = linesOf(step);
  return (
    <Stack gap="xs">
      <Row gap="none">
        <Stack grow gap="none">
          <Text variant="label">{step.label}</Text>
          <Text variant="caption" color="secondary">
            {[formats.dateTime(step.createdAt), detail].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {children}
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('sync.discardOne', { label: step.label })}
          onPress={() => discard([step])}
        />
      </Row>
      {lines.length > 0 && (
        <Text variant="small" selectable>
          {lines.join('\n')}
        </Text>
      )}
      <PhotoRow fileKeys={step.fileKeys} size={56} />
    </Stack>
  );
});

import type { FilledReport } from '@after-sales/contract';
import { adviceOn } from '@after-sales/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { OrderProps } from '@/components/orders/order.utils';
import { Card, Chip, Icon, Row, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';

interface PointProps {
  text: string;
  blocks?: boolean;
  onFix: () => void;
}

function Point({ text, blocks, onFix }: PointProps): ReactElement {
  const t = useT();
  return (
    <Row role="group" aria-label={text}>
      <Icon
        name={blocks ? 'close-circle' : 'information-circle-outline'}
        color={blocks ? 'error' : 'secondary'}
      />
      <Text grow variant="small" color={blocks ? 'error' : 'text'}>
        {text}
      </Text>
      <Chip label={t(blocks ? 'taskReport.write' : 'taskReport.review')} onPress={onFix} />
    </Row>
  );
}

interface BeforeCompletingProps extends OrderProps {
  filled: FilledReport | undefined;
  hasResolution: boolean;
  onWriteResolution: () => void;
}

/** The one thing that blocks completion, then advice on the report. */
export function BeforeCompleting({
  order,
  filled,
  hasResolution,
  onWriteResolution,
}: BeforeCompletingProps): ReactElement {
  const t = useT();
  const today = useToday();
  const advice = filled ? adviceOn(filled, { hasMachine: order.equipmentId !== null, today }) : [];
  return (
    <Card gap="xs" role="group" aria-label={t('taskReport.beforeCompleting')}>
      <Text variant="monoLabel">{t('taskReport.beforeCompleting')}</Text>
      {hasResolution ? (
        <Row>
          <Icon name="checkmark-circle" color="success" />
          <Text grow variant="small" color="success">
            {t(advice.length > 0 ? 'taskReport.onlyAdvice' : 'taskReport.allClear')}
          </Text>
        </Row>
      ) : (
        <Point blocks text={t('taskReport.needsResolution')} onFix={onWriteResolution} />
      )}
      {advice.map(({ code, section, count }) => (
        <Point
          key={code}
          text={t(`taskReport.advice.${code}`, { count })}
          onFix={() => router.push(`/orders/${order.id}/report?section=${section}`)}
        />
      ))}
    </Card>
  );
}

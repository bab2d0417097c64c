import type { ReportKit } from '@after-sales/contract';
import { Fragment, type ReactElement } from 'react';
import type { OrderProps } from '@/components/orders/order.utils';
import { Divider, Notice, Stack, Text } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { useSimilarFaults } from '../useSimilarFaults';
import { Section } from './Section';

const SIMILAR_SHOWN = 3;

interface Case {
  id: string;
  caption: (string | null)[];
  problem: string;
  answers: (string | null)[];
}

function Cases({ title, cases }: { title: string; cases: Case[] }): ReactElement | null {
  const [first] = cases;
  if (!first) return null;
  const summary = (
    <Text variant="small" color="secondary" numberOfLines={1}>
      {first.problem}
    </Text>
  );
  return (
    <Section title={`${title} (${cases.length})`} summary={summary} startsOpen={false}>
      {cases.map(({ id, caption, problem, answers }) => (
        <Fragment key={id}>
          <Divider />
          <Stack gap="xs">
            <Text variant="caption" color="secondary">
              {caption.filter(Boolean).join(' · ')}
            </Text>
            <Text variant="label">{problem}</Text>
            <Text selectable variant="small">
              {answers.filter(Boolean).join('\n')}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Section>
  );
}

interface RepairHintsProps extends OrderProps {
  kit: Pick<ReportKit, 'earlierRepairs' | 'repeatOf'>;
  alarmCode: string;
}

export function RepairHints({ order, kit, alarmCode }: RepairHintsProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { similar } = useSimilarFaults(order, `${alarmCode} ${order.description}`, SIMILAR_SHOWN);
  return (
    <>
      {kit.repeatOf && (
        <Notice
          tone="warning"
          title={t('task.repeat')}
          message={t('task.repeatOf', kit.repeatOf)}
        />
      )}
      <Cases
        title={t('taskReport.similar')}
        cases={similar.map(({ id, model, tags, symptom, cause, fix }) => ({
          id,
          caption: [model, ...tags],
          problem: symptom,
          answers: [t('taskReport.cause', { cause }), t('taskReport.fix', { fix })],
        }))}
      />
      <Cases
        title={t('taskReport.earlierRepairs')}
        cases={kit.earlierRepairs.map((repair) => ({
          id: repair.workOrderId,
          caption: [
            formats.day(repair.at),
            repair.number,
            repair.alarmCode,
            repair.outcome && t(`outcome.${repair.outcome}`),
          ],
          problem: repair.description,
          answers: [repair.resolution],
        }))}
      />
    </>
  );
}

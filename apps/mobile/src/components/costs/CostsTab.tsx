import {
  settlementRoutes,
  type CostCategory,
  type CostLine,
  type OrderCosts,
} from '@after-sales/contract';
import { costLineTitle } from '@after-sales/locales';
import { mayEditLine, suggestedLabour, visitsOf } from '@after-sales/rules';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryState } from '@/components/common/QueryState';
import type { OrderProps } from '@/components/orders/order.utils';
import {
  Button,
  Card,
  Columns,
  Divider,
  EmptyState,
  IconButton,
  InlineError,
  Row,
  SectionHeading,
  Stack,
  Text,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { useT } from '@/hooks/useT';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import type { CostDraft } from './cost-form.schema';
import { CostSheet } from './CostSheet';
import { CostSummary } from './CostSummary';
import { DecisionButtons, RejectSheet, useApproval } from './Decisions';
import { LabourSuggestion } from './LabourSuggestion';
import { LineFacts, PayerBadge, StatusOfLine } from './LineFacts';
import { SettleSheet } from './SettleSheet';
import { StatementCard } from './StatementCard';
import { useOrderLines, type ShownLine } from './useOrderLines';

const SECTIONS: readonly CostCategory[] = ['labour', 'travel', 'parts'];

export function CostsTab({ order }: OrderProps): ReactElement {
  const query = useOfflineQuery(settlementRoutes.costs, { params: { id: order.id } });
  return <QueryState query={query}>{(costs) => <Costs order={order} costs={costs} />}</QueryState>;
}

function Costs({ order, costs }: OrderProps & { costs: OrderCosts }): ReactElement {
  const t = useT();
  const { user } = useAccount();
  const manages = useCan()('cost.decide');
  const lines = useOrderLines(order, costs);
  const approval = useApproval();
  const [draft, setDraft] = useState<CostDraft>();
  const [rejecting, setRejecting] = useState<CostLine>();
  const [{ ask }, setFilters] = useUrlFilters(['ask']);
  const desk = useIsDesk();

  const locked = order.status === 'settled';
  const mayAdd =
    !locked && order.status !== 'cancelled' && (manages || order.assigneeId === user.id);
  const pending = lines.filter(({ status }) => status === 'pending');
  const suggestions = mayAdd ? suggestedLabour(visitsOf(order.events), lines) : [];

  const rowOf = (line: ShownLine): ReactElement => (
    <Stack gap="xs" role="group" aria-label={costLineTitle(line, t)}>
      <LineFacts line={line} />
      <Row wrap justify="space-between">
        <Row wrap gap="xs">
          <StatusOfLine line={line} />
          <PayerBadge payer={line.payer} />
        </Row>
        <Row justify="flex-end" style={styles.controls}>
          {!locked && mayEditLine(user, line) && (
            <IconButton
              icon="create-outline"
              color="secondary"
              label={t('costs.editNamed', { name: costLineTitle(line, t) })}
              onPress={() => setDraft({ category: line.category, line })}
            />
          )}
          {manages && line.status === 'pending' && (
            <DecisionButtons
              line={line}
              busy={approval.isPending}
              onApprove={() => approval.mutate([line])}
              onReject={() => setRejecting(line)}
            />
          )}
        </Row>
      </Row>
    </Stack>
  );

  function sectionOf(category: CostCategory): ReactElement | null {
    const own = lines.filter((line) => line.category === category);
    const suggested = category === 'labour' ? suggestions : [];
    if (own.length === 0 && !mayAdd) return null;
    const add = mayAdd && (
      <Button
        compact
        variant="ghost"
        icon="add"
        label={t(`costs.add.${category}`)}
        onPress={() => setDraft({ category })}
      />
    );
    return (
      <Stack key={category} gap="sm">
        <SectionHeading title={t(`costCategory.${category}`)} action={add} />
        {suggested.map(({ visit, hours }) => (
          <LabourSuggestion
            key={visit.id}
            workOrderId={order.id}
            visit={visit}
            hours={hours}
            onAdjust={() => setDraft({ category, visitId: visit.id, quantity: hours })}
          />
        ))}
        {own.length > 0 && (
          <Card>
            {own.map((line, at) => (
              <Fragment key={line.id}>
                {at > 0 && <Divider />}
                {rowOf(line)}
              </Fragment>
            ))}
          </Card>
        )}
        {own.length + suggested.length === 0 && (
          <Text variant="small" color="secondary">
            {t(`costs.none.${category}`)}
          </Text>
        )}
      </Stack>
    );
  }

  const statement = costs.statement && (
    <Stack>
      <SectionHeading title={t('statement.title')} />
      <StatementCard statement={costs.statement} costs={costs} />
    </Stack>
  );

  return (
    <>
      <InlineError error={approval.error} />
      {!desk && statement}
      <Columns minWidth={380} gap="xl">
        <Stack>
          {lines.length === 0 && !mayAdd && (
            <EmptyState icon="wallet-outline" title={t('costs.noLines')} />
          )}
          {SECTIONS.map(sectionOf)}
        </Stack>
        <Stack>
          {desk && statement}
          <SectionHeading title={t('costs.summary')} />
          <CostSummary lines={lines} />
          {manages && pending.length > 1 && (
            <Button
              variant="outline"
              icon="checkmark-done"
              label={t('costs.approveAll', { count: pending.length })}
              loading={approval.isPending}
              onPress={() => approval.mutate(pending)}
            />
          )}
        </Stack>
      </Columns>
      {draft && (
        <CostSheet
          workOrderId={order.id}
          draft={draft}
          defaultPayer={costs.defaultPayer}
          onClose={() => setDraft(undefined)}
        />
      )}
      {rejecting && <RejectSheet line={rejecting} onClose={() => setRejecting(undefined)} />}
      {ask === 'settle' && manages && !locked && (
        <SettleSheet order={order} lines={lines} onClose={() => setFilters({ ask: '' })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps its own width, so that on a narrow screen it moves to the next line whole.
  controls: { flexGrow: 1 },
});

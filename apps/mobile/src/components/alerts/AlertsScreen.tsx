import {
  alertGroups,
  alertKinds,
  alertRoutes,
  MAX_PAGE_SIZE,
  type Alert,
  type RouteBody,
} from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Screen } from '@/components/common/Screen';
import { DataList, SearchBox } from '@/components/lists';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import {
  Button,
  Chip,
  ChipRow,
  confirm,
  InlineError,
  Row,
  SectionHeading,
  Stack,
  toast,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { oneOf, useUrlFilters } from '@/hooks/useUrlFilters';
import { groupTones } from './alert-looks';
import { AlertCard } from './AlertCard';

type Dismissal = RouteBody<typeof alertRoutes.dismissMany>;

export function AlertsScreen(): ReactElement {
  const t = useT();
  const editsRules = useCan()('alertRule.edit');
  const [filters, setFilters] = useUrlFilters(['q', 'kind', 'group']);
  const filter = { q: filters.q, kind: oneOf(alertKinds, filters.kind) };
  const group = oneOf(alertGroups, filters.group);
  const list = useApiList(alertRoutes.list, { query: { ...filter, group, state: 'open' } });
  const counts = useApiQuery(alertRoutes.counts, { query: filter }).data;
  const run = useApiMutation(alertRoutes.run);
  const dismissing = useApiMutation(alertRoutes.dismissMany);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  // Only what is still on screen can be dismissed.
  const ticked = tickedIds.filter((id) => list.items.some((alert) => alert.id === id));
  const firstOfGroups = alertGroups.map((each) => list.items.find((alert) => alert.group === each));
  const error = dismissing.error ?? run.error;

  async function dismiss(body: Dismissal, title: string, note = ''): Promise<void> {
    const message = `${t('alerts.dismissHint')} ${note}`.trim();
    if (!(await confirm({ title, message, confirmLabel: t('alerts.dismiss') }))) return;
    dismissing.mutate(
      { body },
      { onSuccess: ({ dismissed }) => toast(t('alerts.dismissed', { count: dismissed })) }
    );
  }
  const dismissSome = (ids: string[]): void =>
    void dismiss({ ids }, t('alerts.dismissTitle', { count: ids.length }));
  const tick = (id: string): void =>
    setTickedIds(
      ticked.includes(id)
        ? ticked.filter((each) => each !== id)
        : [...ticked, id].slice(0, MAX_PAGE_SIZE)
    );

  function card(alert: Alert): ReactElement {
    const title = t(`alerts.group.${alert.group}`);
    const dismissGroup = (): void =>
      void dismiss(
        { matching: { ...filter, group: alert.group } },
        t('alerts.dismissGroupTitle', { group: title }),
        t('alerts.dismissGroupHint')
      );
    return (
      <Stack gap="xs">
        {firstOfGroups.includes(alert) && (
          <SectionHeading
            title={title}
            action={
              <Button
                compact
                variant="ghost"
                label={t('alerts.dismissAll')}
                onPress={dismissGroup}
              />
            }
          />
        )}
        <AlertCard
          alert={alert}
          dismissal={{
            ticked: ticked.includes(alert.id),
            onTick: () => tick(alert.id),
            onDismiss: () => dismissSome([alert.id]),
          }}
        />
      </Stack>
    );
  }

  return (
    <Screen
      title={t('nav.alerts')}
      scroll={false}
      actions={
        <>
          {editsRules && (
            <HeaderAction
              icon="options-outline"
              label={t('nav.alertRules')}
              href="/settings/alert-rules"
            />
          )}
          <HeaderAction
            icon="refresh-outline"
            label={t('alerts.checkNow')}
            disabled={run.isPending}
            onPress={() =>
              run.mutate(
                {},
                { onSuccess: ({ opened }) => toast(t('alerts.digest', { count: opened })) }
              )
            }
          />
        </>
      }
      footer={
        (ticked.length > 0 || error) && (
          <>
            <InlineError error={error} />
            {ticked.length > 0 && (
              <Row>
                <Button
                  variant="ghost"
                  label={t('common.cancel')}
                  onPress={() => setTickedIds([])}
                />
                <Button
                  grow
                  label={t('alerts.dismissTicked', { count: ticked.length })}
                  loading={dismissing.isPending}
                  onPress={() => dismissSome(ticked)}
                />
              </Row>
            )}
          </>
        )
      }
    >
      <DataList
        list={list}
        header={
          <>
            <NotificationPermissionNotice />
            <SearchBox
              label={t('equipment.search')}
              value={filter.q}
              onChange={(q) => setFilters({ q })}
            />
            <ChipRow label={t('master.filters')}>
              {alertGroups
                .filter((each) => each !== 'later' || each === group || Boolean(counts?.later))
                .map((each) => (
                  <Chip
                    key={each}
                    label={t(`alerts.group.${each}`)}
                    tone={groupTones[each]}
                    count={counts?.[each]}
                    selected={each === group}
                    onPress={() => setFilters({ group: each === group ? '' : each })}
                  />
                ))}
              {alertKinds.map((kind) => (
                <Chip
                  key={kind}
                  label={t(`alertKind.${kind}`)}
                  selected={kind === filter.kind}
                  onPress={() => setFilters({ kind: kind === filter.kind ? '' : kind })}
                />
              ))}
            </ChipRow>
          </>
        }
        filtered={[filter.q, filter.kind, group].some(Boolean)}
        card={card}
        empty={{
          icon: 'alarm-outline',
          title: t('alerts.empty'),
          hint: t('alerts.emptyHint'),
          action: { label: t('alerts.toMachines'), href: '/equipment' },
        }}
      />
    </Screen>
  );
}

import type {
  customerRoutes,
  equipmentRoutes,
  partRoutes,
  userRoutes,
} from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, confirm, InlineError, Row, Stack, toast } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { api, ApiError } from '@/lib/api';
import { refreshQueries } from '@/lib/query-client';
import type { MasterList } from './RecordScreen';

interface RecordActionsProps {
  routes: typeof customerRoutes | typeof equipmentRoutes | typeof userRoutes | typeof partRoutes;
  list: MasterList;
  record: { id: string; active: boolean };
  name: string;
}

/** Delete, and deactivate: on request, or as the offer when other records depend on this one. */
export function RecordActions({ routes, list, record, name }: RecordActionsProps): ReactElement {
  const t = useT();
  const params = { id: record.id };
  const action = useMutation({
    mutationFn: (work: () => Promise<void>) => work(),
    onSuccess: () => void refreshQueries(),
  });

  async function setActive(active: boolean): Promise<void> {
    await api(routes.update, { params, body: { active } });
    toast(t(active ? 'common.saved' : 'master.inactive'));
  }

  async function offerToDeactivate(title: string, reason?: string): Promise<void> {
    const message = [reason, t(`${list}.whenInactive`)].join(' ').trim();
    if (await confirm({ title, message, confirmLabel: t('master.deactivate') }))
      await setActive(false);
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('master.deleteTitle', { name }),
      message: t('master.deleteMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    try {
      await api(routes.remove, { params });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'in_use')) throw error;
      const reason = t(`${list}.inUse`);
      if (!record.active) throw new ApiError(error.status, error.code, reason);
      return offerToDeactivate(t('master.inUseTitle', { name }), reason);
    }
    toast(t('common.deleted'));
    router.dismissTo(`/${list}`);
  }

  const toggle = (): Promise<void> =>
    record.active ? offerToDeactivate(t('master.deactivateTitle', { name })) : setActive(true);
  const run = (work: () => Promise<void>) => (): void => {
    if (!action.isPending) action.mutate(work);
  };

  return (
    <Stack>
      <InlineError error={action.error} />
      <Row wrap>
        <Button
          compact
          variant="outline"
          icon={record.active ? 'pause-circle-outline' : 'play-circle-outline'}
          label={t(record.active ? 'master.deactivate' : 'master.reactivate')}
          onPress={run(toggle)}
        />
        <Button
          compact
          variant="ghost"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={run(remove)}
        />
      </Row>
    </Stack>
  );
}

import {
  BUILT_IN_CHECKLIST,
  checklistRoutes,
  checklistRowSchema,
  labelSchema,
  type Checklist,
} from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { NoData } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { goBack } from '@/components/common/ScreenHeader';
import { useAskBeforeLeaving } from '@/components/forms';
import { Button, confirm, EmptyState, InlineError, Notice, Row, toast } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocalDataRead } from '@/hooks/useLocalData';
import { useLocalDraft } from '@/hooks/useLocalDraft';
import { useT } from '@/hooks/useT';
import { api, ApiError } from '@/lib/api';
import { refreshQueries } from '@/lib/query-client';
import { describeChecklist } from './checklist.utils';
import { GroupsEditor } from './GroupsEditor';

const LIST = '/settings/checklists';

/** Unlike a published group, one that is being written may have no rows yet. */
const draftSchema = z.array(z.object({ label: labelSchema, rows: z.array(checklistRowSchema) }));

interface EditorProps {
  /** For a model with no checklist yet, the general one to start from. */
  start: Checklist;
  model: string | null;
}

function Editor({ start, model }: EditorProps): ReactElement {
  const t = useT();
  const { type } = start;
  const draft = useLocalDraft(`checklist.v1:${type}:${model ?? ''}`);
  const edited = draft.text ? draftSchema.safeParse(JSON.parse(draft.text)).data : undefined;
  const groups = edited ?? start.groups;
  const isNew = start.model !== model;
  const discard = useAskBeforeLeaving(true, draft.clear);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    async onSuccess() {
      await refreshQueries();
      draft.clear();
      toast(t('common.saved'));
      goBack(LIST);
    },
  });
  const publish = (): void => {
    const body = { type, model, groups: groups.filter(({ rows }) => rows.length > 0) };
    mutate(() => api(checklistRoutes.publish, { body }));
  };
  const withdrawal = t(model ? 'checklist.withdrawModel' : 'checklist.withdrawGeneral');
  const withdraw = async (): Promise<void> => {
    const question = { title: withdrawal, message: t('checklist.startedKeep'), danger: true };
    if (!(await confirm({ ...question, confirmLabel: t('checklist.withdraw') }))) return;
    mutate(() => api(checklistRoutes.withdraw, { params: { id: start.id } }));
  };
  const footer = (edited !== undefined || isNew) && (
    <>
      <InlineError error={(error instanceof ApiError && error.fields?.groups) || error} />
      <Row>
        {edited && <Button variant="outline" label={t('common.discard')} onPress={discard} />}
        <Button grow label={t('checklist.publish')} loading={isPending} onPress={publish} />
      </Row>
    </>
  );
  return (
    <Screen
      width="narrow"
      back={LIST}
      eyebrow={model ?? t('checklist.allModels')}
      title={t(`orderType.${type}`)}
      subtitle={isNew ? t('checklist.copied') : describeChecklist(start, t)}
      footer={footer}
    >
      <Notice
        tone={edited ? 'warning' : 'info'}
        message={t(edited ? 'checklist.unpublished' : 'checklist.startedKeep')}
      />
      <GroupsEditor
        groups={groups}
        onChange={(changed) => draft.setText(JSON.stringify(changed))}
      />
      {!footer && <InlineError error={error} />}
      {!isNew && start.id !== BUILT_IN_CHECKLIST && (
        <Button
          variant="ghost"
          icon="arrow-undo-outline"
          label={withdrawal}
          onPress={() => void withdraw()}
        />
      )}
    </Screen>
  );
}

export function ChecklistEditor(): ReactElement {
  const t = useT();
  const { type, model } = useLocalSearchParams<{ type: string; model?: string }>();
  const query = useApiQuery(checklistRoutes.list);
  const draftsRead = useLocalDataRead();
  const ofType = query.data?.items.filter((checklist) => checklist.type === type) ?? [];
  const own = ofType.find((checklist) => checklist.model?.toLowerCase() === model?.toLowerCase());
  const start = own ?? ofType.find((checklist) => checklist.model === null);
  if (start && draftsRead) return <Editor start={start} model={own?.model ?? model ?? null} />;
  return (
    <Screen width="narrow" back={LIST} title={t('nav.checklists')}>
      {query.data && !start ? (
        <EmptyState icon="help-circle-outline" title={t('common.notFound')} />
      ) : (
        <NoData query={query} />
      )}
    </Screen>
  );
}

import { checklistRoutes, orderTypes, type Checklist, type OrderType } from '@after-sales/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { TextBox } from '@/components/forms';
import { Button, Card, MenuRow, SectionHeading, Sheet, Stack, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { checklistHref, describeChecklist } from './checklist.utils';

const MODELS_SHOWN = 20;

interface TypeProps {
  type: OrderType;
  models: string[];
}

function ModelSheet({ type, models, onClose }: TypeProps & { onClose: () => void }): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const open = (model: string): void => {
    onClose();
    router.push(checklistHref(type, model));
  };
  return (
    <Sheet
      tall
      title={t('checklist.forModel')}
      subtitle={t(`orderType.${type}`)}
      onClose={onClose}
      footer={<Button label={t('common.next')} disabled={!name} onPress={() => open(name)} />}
    >
      <TextBox
        label={t('field.model')}
        hint={t('checklist.modelHint')}
        keypad="code"
        maxLength={100}
        value={typed}
        onChange={setTyped}
      />
      {models
        .filter((model) => model.toLowerCase().includes(name.toLowerCase()))
        .slice(0, MODELS_SHOWN)
        .map((model) => (
          <MenuRow key={model} title={model} onPress={() => open(model)} />
        ))}
    </Sheet>
  );
}

function TypeChecklists({ type, models, items }: TypeProps & { items: Checklist[] }): ReactElement {
  const t = useT();
  const [adding, setAdding] = useState(false);
  return (
    <Stack gap="xs" role="group" aria-label={t(`orderType.${type}`)}>
      <SectionHeading
        title={t(`orderType.${type}`)}
        action={
          <Button
            compact
            variant="ghost"
            icon="add"
            label={t('checklist.forModel')}
            onPress={() => setAdding(true)}
          />
        }
      />
      <Card padding="xs" gap="none">
        {items
          .filter((checklist) => checklist.type === type)
          .map((checklist) => (
            <MenuRow
              key={checklist.id}
              href={checklistHref(type, checklist.model)}
              title={checklist.model ?? t('checklist.allModels')}
              hint={describeChecklist(checklist, t)}
            />
          ))}
      </Card>
      {adding && <ModelSheet type={type} models={models} onClose={() => setAdding(false)} />}
    </Stack>
  );
}

export function ChecklistsScreen(): ReactElement {
  const t = useT();
  const query = useApiQuery(checklistRoutes.list);
  return (
    <Screen width="narrow" back="/settings" title={t('nav.checklists')} onRefresh={query.refetch}>
      <Text variant="small" color="secondary">
        {t('checklist.intro')}
      </Text>
      <QueryState query={query}>
        {(reply) => orderTypes.map((type) => <TypeChecklists key={type} type={type} {...reply} />)}
      </QueryState>
    </Screen>
  );
}

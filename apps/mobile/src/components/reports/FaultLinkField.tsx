import type { FaultEntry } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { bound, Field } from '@/components/forms';
import { ChosenValue } from '@/components/forms/ChosenValue';
import type { InputProps } from '@/components/forms/Field';
import { SearchBox } from '@/components/lists';
import type { OrderProps } from '@/components/orders/order.utils';
import { EmptyState, MenuRow, SectionHeading, Sheet } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { hasWords } from '@/lib/text-search';
import { useSimilarFaults } from './useSimilarFaults';

const ENTRIES_SHOWN = 20;

interface FaultLinkProps extends InputProps<string>, OrderProps {
  alarmCode: string;
}

function containing(library: FaultEntry[], typed: string): FaultEntry[] {
  return library.filter(({ model, symptom, cause, fix, tags }) =>
    hasWords([model, symptom, cause, fix, ...tags], typed)
  );
}

function FaultLinkInput({
  order,
  alarmCode,
  value,
  onChange,
  ...field
}: FaultLinkProps): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const { similar, library } = useSimilarFaults(
    order,
    `${alarmCode} ${order.description}`,
    ENTRIES_SHOWN
  );
  const suggests = typed === '' && similar.length > 0;
  const offered = (): FaultEntry[] =>
    suggests ? similar : containing(library, typed).slice(0, ENTRIES_SHOWN);
  const entries = open ? offered() : [];
  const choose = (id: string): void => {
    onChange(id);
    setOpen(false);
  };
  return (
    <Field {...field}>
      <ChosenValue
        {...field}
        icon="book-outline"
        shown={library.find(({ id }) => id === value)?.symptom ?? null}
        onOpen={() => setOpen(true)}
        onClear={() => onChange('')}
      />
      {open && (
        <Sheet tall title={field.label} onClose={() => setOpen(false)}>
          <SearchBox label={t('common.search')} value={typed} onChange={setTyped} />
          {suggests && <SectionHeading title={t('taskReport.similar')} />}
          {entries.map(({ id, symptom, cause }) => (
            <MenuRow key={id} title={symptom} hint={cause} onPress={() => choose(id)} />
          ))}
          {entries.length === 0 && (
            <EmptyState
              icon="book-outline"
              title={t(typed ? 'common.noMatches' : 'knowledge.noFaults')}
              hint={field.hint}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
}

export const FaultLinkField = bound(FaultLinkInput);

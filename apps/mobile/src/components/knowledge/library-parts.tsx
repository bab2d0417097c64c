import type { documentRoutes, faultEntryRoutes, LibraryDocument } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Badge, Button, confirm, InlineError, Row, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useT } from '@/hooks/useT';

export interface LibraryProps {
  tabs: ReactElement;
  q: string | undefined;
  onSearch: (typed: string) => void;
}

export interface PdfViewProps {
  uri: string;
  title: string;
  /** The way out for a browser that has no viewer. */
  onSave: () => void;
}

export const isPdf = ({ mime }: LibraryDocument): boolean => mime === 'application/pdf';

export function Tags({ tags }: { tags: string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
    </Row>
  );
}

interface DeleteButtonProps {
  route: (typeof documentRoutes | typeof faultEntryRoutes)['remove'];
  id: string;
  onDeleted: () => void;
}

export function DeleteButton({ route, id, onDeleted }: DeleteButtonProps): ReactElement {
  const t = useT();
  const removal = useApiMutation(route);
  const onSuccess = (): void => {
    toast(t('common.deleted'));
    onDeleted();
  };
  async function remove(): Promise<void> {
    const question = { title: t('knowledge.deleteTitle'), message: t('knowledge.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), danger: true })) {
      removal.mutate({ params: { id } }, { onSuccess });
    }
  }
  return (
    <>
      <InlineError error={removal.error} />
      <Button
        compact
        variant="ghost"
        icon="trash-outline"
        label={t('common.delete')}
        loading={removal.isPending}
        onPress={() => void remove()}
      />
    </>
  );
}

import { documentRoutes, type LibraryDocument } from '@after-sales/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { DataList, SearchBox } from '@/components/lists';
import { HeaderAction } from '@/components/common/HeaderAction';
import { Card, IconButton, MenuRow, Row, Stack } from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { fileSize } from '@/lib/file-size';
import { DocumentSheet, type Subject } from './DocumentSheet';
import { isPdf, type LibraryProps } from './library-parts';

export function DocumentLibrary({ tabs, q, onSearch }: LibraryProps): ReactElement {
  const t = useT();
  const can = useCan();
  const { day } = useFormats();
  const list = useApiList(documentRoutes.list, { query: { q } });
  const [subject, setSubject] = useState<Subject>();

  async function pick(): Promise<void> {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      base64: false,
    });
    setSubject(assets?.[0]);
  }
  const upload = can('knowledge.add') && {
    label: t('knowledge.upload'),
    icon: 'cloud-upload-outline' as const,
    onPress: () => void pick(),
  };

  const card = (item: LibraryDocument): ReactElement => (
    <Card padding="xs">
      <Row gap="none">
        <Stack grow>
          <MenuRow
            href={`/knowledge/${item.id}`}
            icon={isPdf(item) ? 'document-text-outline' : 'image-outline'}
            title={item.title}
            hint={[...item.tags, fileSize(item.size), day(item.at)].join(' · ')}
            trailing={null}
          />
        </Stack>
        {can('knowledge.edit') && (
          <IconButton
            icon="create-outline"
            color="secondary"
            label={t('knowledge.editNamed', { name: item.title })}
            onPress={() => setSubject(item)}
          />
        )}
      </Row>
    </Card>
  );

  return (
    <Screen
      title={t('nav.knowledge')}
      scroll={false}
      actions={upload && <HeaderAction primary {...upload} />}
    >
      <DataList
        list={list}
        header={
          <>
            {tabs}
            <SearchBox label={t('knowledge.searchDocuments')} value={q} onChange={onSearch} />
          </>
        }
        filtered={Boolean(q)}
        card={card}
        empty={{
          icon: 'documents-outline',
          title: t('knowledge.noDocuments'),
          hint: t('knowledge.noDocumentsHint'),
          action: upload,
        }}
      />
      {subject && <DocumentSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </Screen>
  );
}

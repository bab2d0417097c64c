import {
  languages,
  recordCopies,
  recordRoutes,
  type RecordCopy,
  type ServiceRecord,
} from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ChoiceInput } from '@/components/forms';
import { Button, InlineError, Row, Sheet } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { printServerFile, shareServerFile } from '@/lib/files';
import { useLanguageStore } from '@/stores/language.store';

const actions = { print: printServerFile, share: shareServerFile };
const shareLabel = process.env.EXPO_OS === 'web' ? 'record.download' : 'record.share';

interface ExportSheetProps {
  record: ServiceRecord;
  onClose: () => void;
}

export function ExportSheet({ record, onClose }: ExportSheetProps): ReactElement {
  const t = useT();
  const [copy, setCopy] = useState<RecordCopy>('customer');
  const [lang, setLang] = useState(useLanguageStore((state) => state.language));
  const send = useMutation({
    mutationFn: (action: keyof typeof actions) =>
      actions[action](
        recordRoutes.pdf,
        { params: { workOrderId: record.id }, query: { copy, lang } },
        `${record.number}-${copy}.pdf`
      ),
  });
  const pressing = (action: keyof typeof actions) => ({
    loading: send.isPending && send.variables === action,
    onPress: () => send.mutate(action),
  });
  return (
    <Sheet
      title={t('record.export')}
      subtitle={record.number}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="outline"
            icon="print-outline"
            label={t('record.print')}
            {...pressing('print')}
          />
          <Button grow icon="share-outline" label={t(shareLabel)} {...pressing('share')} />
        </Row>
      }
    >
      {record.copy === 'internal' && (
        <ChoiceInput
          label={t('record.copy')}
          hint={t(`record.copyHint.${copy}`)}
          options={recordCopies.map((value) => ({ value, label: t(`record.copy.${value}`) }))}
          value={copy}
          onChange={setCopy}
        />
      )}
      <ChoiceInput
        label={t('record.pdfLanguage')}
        options={languages.map((value) => ({
          value,
          label: translators[value]('record.languageName'),
        }))}
        value={lang}
        onChange={setLang}
      />
      <InlineError error={send.error} />
    </Sheet>
  );
}

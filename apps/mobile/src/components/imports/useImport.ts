import {
  IMPORT_MAX_BYTES,
  importRoutes,
  type ImportKind,
  type ImportQuestion,
  type ImportReport,
} from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useT } from '@/hooks/useT';
import { ApiError, apiUpload } from '@/lib/api';
import { refreshQueries } from '@/lib/query-client';

interface Draft {
  file: DocumentPickerAsset;
  answers: Partial<Record<ImportQuestion['option'], string>>;
  mapping: ImportReport['mapping'];
}

export interface Import {
  fileName: string | undefined;
  /** The last preview or, once `saved`, the result. */
  report: ImportReport | undefined;
  error: unknown;
  busy: boolean;
  chooseFile: () => void;
  answer: (option: ImportQuestion['option'], value: string) => void;
  map: (field: string, column: number | null) => void;
  preview: () => void;
  save: () => void;
}

/** A file on its way in. Each change of an answer or a column asks the server for a new preview. */
export function useImport(kind: ImportKind): Import {
  const t = useT();
  const [draft, setDraft] = useState<Draft>();
  const [report, setReport] = useState<ImportReport>();
  const upload = useMutation({
    mutationFn({ file, answers, mapping, dryRun }: Draft & { dryRun: boolean }) {
      if ((file.size ?? 0) > IMPORT_MAX_BYTES)
        throw new ApiError(413, 'too_large', t('import.file.tooLarge'));
      const query = { ...answers, mapping: JSON.stringify(mapping), dryRun };
      return apiUpload(importRoutes[kind], { query }, file);
    },
    onSuccess: ({ saved }) => void (saved && refreshQueries()),
  });

  function send(changes: Partial<Draft>, dryRun = true): void {
    const file = changes.file ?? draft?.file;
    if (!file) return;
    const next = { answers: {}, mapping: {}, ...draft, ...changes, file };
    setDraft(next);
    // Given here, the callback runs for the latest request only.
    upload.mutate({ ...next, dryRun }, { onSuccess: (latest) => setReport(latest) });
  }

  async function chooseFile(): Promise<void> {
    // Phones disagree about the type of a CSV file, so any file may be chosen.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    setReport(undefined);
    // The same file, corrected, keeps the columns and answers that were chosen for it.
    send(
      file.name === draft?.file.name && !report?.saved && !upload.error
        ? { file }
        : { file, answers: {}, mapping: {} }
    );
  }

  const { error } = upload;
  return {
    fileName: draft?.file.name,
    report,
    error: (error instanceof ApiError && error.fields?.file) || error,
    busy: upload.isPending,
    chooseFile: () => void chooseFile(),
    answer: (option, value) =>
      send({
        answers: { ...draft?.answers, [option]: value },
        ...(option === 'sheet' && { mapping: {} }),
      }),
    map: (field, column) => send({ mapping: { ...draft?.mapping, [field]: column } }),
    preview: () => send({}),
    save: () => send({}, false),
  };
}

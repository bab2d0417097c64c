import {
  IMPORT_MAX_BYTES,
  importKinds,
  importOptionsSchema,
  importRoutes,
  listExportRoutes,
} from '@after-sales/contract';
import { parseInput, type Module } from '../../core/http/router';
import { readUpload } from '../../core/http/upload';
import { sendSpreadsheet } from '../../core/spreadsheets';
import { listSheet } from './export-list';
import { importFile } from './import-file';

export const importsModule: Module = (router, ctx) => {
  for (const kind of importKinds) {
    router.handle(importRoutes[kind], async ({ actor, language, request }) => {
      const { bytes, fields } = await readUpload(request, IMPORT_MAX_BYTES);
      const options = parseInput(importOptionsSchema, { ...fields, ...(request.query as object) });
      return importFile(ctx, actor, { kind, bytes, options, language });
    });
    router.handle(listExportRoutes[kind], ({ actor, query, t, reply }) =>
      sendSpreadsheet(reply, { ...query, fileName: kind, ...listSheet(ctx, actor, kind, t) })
    );
  }
};

import type {
  documentRoutes,
  LibraryDocument,
  Page,
  RouteBody,
  RouteQuery,
} from '@after-sales/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { containsText } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import {
  deleteOwned,
  insertOnce,
  ownedRow,
  requireReference,
} from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { attachFiles, getFile, removeFile } from '../media/service';
import { mediaFiles } from '../media/tables';
import { documents } from './tables';

export async function listDocuments(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof documentRoutes.list>
): Promise<Page<LibraryDocument>> {
  const page = keyset(query, documents.id, { title: documents.title, at: documents.at });
  const rows = await ctx.db
    .select({ ...getTableColumns(documents), ...page.key })
    .from(documents)
    .where(
      and(eq(documents.orgId, actor.orgId), containsText(documents.search, query.q), page.after)
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getDocument(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<LibraryDocument> {
  return found(
    await ctx.db
      .select()
      .from(documents)
      .where(ownedRow(documents, actor, id))
  );
}

export function createDocument(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof documentRoutes.create>
): Promise<LibraryDocument> {
  return ctx.transaction(async () => {
    await requireReference(ctx, mediaFiles, actor, 'fileKey', input.fileKey);
    const { mime, size } = await getFile(ctx, actor, input.fileKey);
    const { orgId, id: uploadedBy } = actor;
    const at = ctx.now().toISOString();
    const { id, created } = await insertOnce(ctx, documents, {
      ...input,
      orgId,
      mime,
      size,
      uploadedBy,
      at,
    });
    if (created)
      await attachFiles(ctx, actor, { keys: [input.fileKey], audience: 'library', allowPdf: true });
    return getDocument(ctx, actor, id);
  });
}

export function deleteDocument(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { fileKey } = await getDocument(ctx, actor, id);
    await deleteOwned(ctx, documents, actor, id);
    await removeFile(ctx, actor, fileKey);
  });
}

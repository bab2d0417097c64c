import { existsSync } from 'node:fs';
import { documentRoutes, mediaRoutes } from '@after-sales/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { mediaPath } from '../../core/disk';
import { formWith, startCompany } from '../../testing';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.server.close());

test('a document is found by its tags, read by staff only, and deleted with its file', async () => {
  const { dispatcher, engineer, customer, server } = company;
  const pdf = '%PDF-1.4\n%%EOF\n';
  const { fileKey } = (
    await dispatcher.send(mediaRoutes.upload, { body: formWith(pdf, 'wiring.pdf') })
  ).body;
  const body = { title: 'VMC-850 wiring', tags: ['电气图', 'Fanuc'], fileKey };
  const created = await dispatcher.call(documentRoutes.create, { body });
  expect(created).toMatchObject({
    mime: 'application/pdf',
    size: pdf.length,
    uploadedBy: dispatcher.id,
  });
  expect(
    await dispatcher.call(documentRoutes.create, {
      body: { ...body, id: created.id, title: 'Again' },
    })
  ).toEqual(created);
  expect((await engineer.call(documentRoutes.list, { query: { q: '电气 fanuc' } })).items).toEqual([
    created,
  ]);

  const download = (as) => as.send(mediaRoutes.download, { params: { key: fileKey } });
  expect([(await download(engineer)).text, (await download(customer)).status]).toEqual([pdf, 404]);

  await dispatcher.call(documentRoutes.remove, { params: created });
  expect((await download(dispatcher)).status).toBe(404);
  await vi.waitFor(() => expect(existsSync(mediaPath(server.ctx, fileKey))).toBe(false));
});

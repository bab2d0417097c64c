import { randomBytes, randomUUID } from 'node:crypto';
import { mediaRoutes } from '@after-sales/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { formWith, startCompany, testPhoto } from '../../testing';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.server.close());

const upload = (bytes, id, as = company.engineer) =>
  as.send(mediaRoutes.upload, { query: { id }, body: formWith(bytes) });
const download = (key, as = company.engineer) => as.send(mediaRoutes.download, { params: { key } });

test('a photo is stored upright, within 1600 px and 500 KB, without metadata', async () => {
  const raw = { width: 2400, height: 1800, channels: 3 };
  const noise = await sharp(randomBytes(2400 * 1800 * 3), { raw })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 12/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { bytes } = await download((await upload(noise)).body.fileKey);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect(bytes.length).toBeLessThanOrEqual(500_000);
  expect([height <= 1600, height > width, exif]).toEqual([true, true, undefined]);
});

test.each([
  ['HTML', '<!doctype html><script>alert(1)</script>'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['an empty file', ''],
  ['a broken JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3])],
])('%s is refused whatever its name', async (_, content) => {
  expect((await upload(content)).status).toBe(415);
});

test("a retried upload keeps the first file, and nobody else's key can be taken", async () => {
  const id = randomUUID();
  await upload(await testPhoto('red'), id);
  const first = await download(id);
  expect((await upload(await testPhoto('blue'), id)).body.fileKey).toBe(id);
  expect((await upload(await testPhoto('blue'), id, company.dispatcher)).status).toBe(409);
  expect((await download(id)).bytes).toEqual(first.bytes);
  expect((await download(id, company.admin)).status).toBe(404);
});

test("unused uploads are swept, except an engineer's, whose queue may still need them", async () => {
  const { dispatcher, engineer, server } = company;
  const [unused, used, queued] = await Promise.all(
    [dispatcher, dispatcher, engineer].map(company.uploadPhoto)
  );
  await company.addOrder('new', { photoKeys: [used] });
  server.clock.advance(31 * 24);
  await server.ctx.jobs.run('sweep uploads');
  const replies = [
    await download(unused, dispatcher),
    await download(used, dispatcher),
    await download(queued),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 200, 200]);
});

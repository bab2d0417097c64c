import { writeFile } from 'node:fs/promises';
import { backupRoutes, notificationRoutes, userRoutes } from '@after-sales/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startCompany } from '../../testing';
import { backupFolder } from './service';

test('a failed backup reaches an administrator who has muted service alerts', async () => {
  const { admin, server } = await startCompany();
  onTestFinished(() => server.close());
  await admin.call(userRoutes.updateProfile, { body: { mutedTopics: ['alerts'] } });
  await writeFile(backupFolder(server.ctx), 'A file where the folder should be');

  await admin.send(backupRoutes.start);
  await expect
    .poll(async () => (await admin.call(notificationRoutes.list)).items, { timeout: 20_000 })
    .toMatchObject([{ title: expect.stringMatching(/backup/i) }]);
});

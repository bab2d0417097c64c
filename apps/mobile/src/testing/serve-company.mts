import prepare from '../../../../backend/src/testing/global-setup';
import { startCompany } from '@after-sales/backend/testing';

await prepare();
const { server, admin, plant } = await startCompany();
process.send({ url: server.url, token: admin.token, customerId: plant.id });
process.on('disconnect', () => server.close().then(() => process.exit()));

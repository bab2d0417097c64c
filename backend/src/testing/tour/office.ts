import * as api from '@after-sales/contract';
import type { Route } from '@after-sales/contract';
import { builtInChecklist } from '@after-sales/rules';
import type { z } from 'zod';
import { formWith } from '../client';
import { unique, upload, type Perform, type TourStart } from './calls';

type Crud = Record<'list' | 'get' | 'update' | 'remove', Route> & {
  create: Route & { reply: z.ZodType<{ id: string }> };
};

async function crud(call: Perform, routes: Crud, body: object, changes: object): Promise<void> {
  const params = { id: (await call('admin', routes.create, { body })).id };
  await call('admin', routes.get, { params });
  await call('admin', routes.update, { params, body: changes });
  await call('admin', routes.list);
  await call('admin', routes.remove, { params });
}

export async function accounts(call: Perform): Promise<void> {
  const { authRoutes: auth, passkeyRoutes: passkeys, notificationRoutes: notices } = api;
  for (const route of [
    api.systemRoutes.health,
    api.systemRoutes.openApi,
    auth.status,
    passkeys.requestOptions,
    passkeys.appleAssociation,
    passkeys.androidAssociation,
  ]) {
    await call('anonymous', route);
  }
  const email = `${unique('new')}@example.com`.toLowerCase();
  const { id } = await call('admin', api.userRoutes.create, {
    body: { name: 'New', email, role: 'storekeeper' },
  });
  await call('anonymous', auth.requestCode, { body: { email } });
  const { code } = await call('admin', auth.issueCode, { params: { id } });
  await call('anonymous', auth.verifyCode, { body: { email, code } });
  await call('admin', api.userRoutes.remove, { params: { id } });
  await crud(
    call,
    api.userRoutes,
    { name: 'New', email, role: 'engineer' },
    { phone: '13900001111' }
  );
  for (const route of [
    auth.account,
    api.organisationRoutes.getOrganisation,
    passkeys.list,
    passkeys.creationOptions,
    notices.list,
    notices.unread,
    api.backupRoutes.list,
  ]) {
    await call('admin', route);
  }
  await call('engineer', notices.markRead, { body: {} });
  await call('engineer', api.userRoutes.updateProfile, { body: { emailNotices: true } });
  await call('admin', api.organisationRoutes.updateOrganisation, { body: { warrantyMonths: 12 } });
}

export async function masterData(call: Perform, { customerId }: TourStart): Promise<void> {
  await crud(call, api.customerRoutes, { name: unique('Plant') }, { address: 'Dock Road' });
  await crud(
    call,
    api.equipmentRoutes,
    { customerId, model: 'M', serialNo: unique('S') },
    { customerId }
  );
  await crud(call, api.partCategoryRoutes, { name: unique('Belts') }, { name: unique('Seals') });
  await crud(
    call,
    api.partRoutes,
    { code: unique('P'), name: 'Belt', unitPrice: '9' },
    { minStock: 2 }
  );
  await crud(
    call,
    api.faultEntryRoutes,
    { symptom: 'Hums', cause: 'Fan', fix: 'New fan' },
    { tags: ['fan'] }
  );
  await crud(
    call,
    api.documentRoutes,
    { title: 'Manual', fileKey: await upload(call, 'admin') },
    { title: 'Guide' }
  );
  const files: Record<api.ImportKind, string> = {
    customers: 'name\nImported Works',
    equipment: 'serialNo,model,customer\nIMPORTED-1,VMC-850,Imported Works',
    parts: 'code,name,unitPrice\nIMPORTED-1,Filter,12.50',
    'fault-entries': 'symptom,cause,fix\nImported noise,Loose guard,Tightened',
  };
  for (const kind of api.importKinds) {
    await call('admin', api.importRoutes[kind], { body: formWith(files[kind], 'list.csv') });
    await call('admin', api.listExportRoutes[kind]);
  }
  const { groups } = builtInChecklist('testing');
  const { id } = await call('admin', api.checklistRoutes.publish, {
    body: { type: 'testing', model: unique('M'), groups },
  });
  await call('engineer', api.checklistRoutes.list);
  await call('admin', api.checklistRoutes.withdraw, { params: { id } });
  await call('admin', api.rateCardRoutes.update, { body: { labourHour: '280' } });
  await call('engineer', api.rateCardRoutes.get);
}

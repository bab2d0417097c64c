import * as api from '@after-sales/contract';
import { builtInChecklist, plusDays } from '@after-sales/rules';
import { sampleReport } from '../../modules/tasks/service';
import { INTERNAL_MARK, unique, upload, type Caller, type Perform, type TourStart } from './calls';

async function alerts(call: Perform, equipmentId: string): Promise<void> {
  const routes = api.alertRoutes;
  await call('admin', routes.updateRules, { body: { warranty: 30 } });
  for (const route of [routes.rules, routes.run, routes.counts, routes.list])
    await call('dispatcher', route);
  const [first, second] = (await call('dispatcher', routes.list, { query: { equipmentId } })).items;
  await call('dispatcher', routes.dismiss, { params: { id: first?.id ?? '' } });
  await call('dispatcher', routes.dismissMany, { body: { ids: [second?.id] } });
}

async function partsAndCosts(call: Perform, workOrderId: string): Promise<void> {
  const { partRequestRoutes: requests, costLineRoutes: lines } = api;
  const { id: partId } = await call('storekeeper', api.partRoutes.create, {
    body: { code: unique('P'), name: 'Bearing', unitPrice: '120' },
  });
  await call('storekeeper', api.stockRoutes.move, {
    body: { partId, delta: 5, reason: 'receive' },
  });
  const request = async () => ({
    id: (await call('engineer', requests.create, { body: { partId, workOrderId, quantity: 2 } }))
      .id,
  });
  await call('dispatcher', requests.reject, {
    params: await request(),
    body: { reason: INTERNAL_MARK },
  });
  const params = await request();
  for (const route of [requests.approve, requests.issue])
    await call('storekeeper', route, { params });
  await call('storekeeper', requests.return, { params, body: { quantity: 1 } });
  for (const route of [requests.list, api.stockRoutes.moves, api.stockRoutes.stats])
    await call('storekeeper', route);

  const addLine = async (fields: object) => {
    const body = { workOrderId, category: 'travel', quantity: '1', unitPrice: '80.35', ...fields };
    return { id: (await call('engineer', lines.create, { body })).id };
  };
  await call('engineer', lines.withdraw, { params: await addLine({}) });
  await call('dispatcher', lines.reject, {
    params: await addLine({}),
    body: { reason: INTERNAL_MARK },
  });
  const receiptKey = await upload(call, 'engineer');
  const borne = await addLine({
    receiptKey,
    payer: 'goodwill',
    payerReason: INTERNAL_MARK,
    note: INTERNAL_MARK,
  });
  await call('dispatcher', api.mediaRoutes.download, { params: { key: receiptKey } });
  await call('engineer', lines.update, { params: borne, body: { quantity: '1,5' } });
  await call('engineer', lines.get, { params: borne });
  await call('dispatcher', lines.approve, { params: borne, body: {} });
  await addLine({});
  await call('dispatcher', lines.list);
  const { items } = await call('dispatcher', lines.list, {
    query: { workOrderId, status: 'pending' },
  });
  await call('dispatcher', lines.approveMany, { body: { lines: items.map(({ id }) => ({ id })) } });
}

async function afterCompletion(
  call: Perform,
  id: string,
  equipmentId: string,
  { today }: TourStart
): Promise<void> {
  const { recordRoutes: records, settlementRoutes: settlement } = api;
  const params = { id, workOrderId: id };
  await call('dispatcher', settlement.counts);
  await call('dispatcher', settlement.queue, { query: { state: 'ready' } });
  await call('dispatcher', settlement.settleMany, { body: { workOrderIds: [id] } });
  const note = {
    workOrderId: id,
    kind: 'credit',
    category: 'travel',
    payer: 'customer',
    amount: '5',
    reason: 'Shared trip',
  };
  const { id: noteId } = await call('dispatcher', settlement.addNote, { body: note });
  await call('dispatcher', settlement.notePdf, { params: { id: noteId } });
  await call('dispatcher', records.correct, {
    params,
    body: { text: INTERNAL_MARK, reason: 'Typo', internal: true },
  });
  for (const route of [
    settlement.costs,
    settlement.statements,
    records.list,
    records.get,
    records.verify,
  ])
    await call('dispatcher', route, { params });
  for (const route of [settlement.statementPdf, records.pdf])
    await call('dispatcher', route, { params, query: { copy: 'internal' } });
  for (const route of [records.history, records.historyPdf])
    await call('dispatcher', route, { params: { id: equipmentId } });
  const query = { kind: 'customers', from: plusDays(today, -30), to: today };
  for (const route of [settlement.report, settlement.exportReport, api.statisticsRoutes.get])
    await call('dispatcher', route, { query });
}

export async function serviceCall(call: Perform, start: TourStart): Promise<void> {
  const { orderRoutes: orders, publicPageRoutes: pages } = api;
  const { customerId, engineerId, today } = start;
  const dates = {
    installDate: plusDays(today, -400),
    warrantyEnd: plusDays(today, -5),
    maintenanceIntervalDays: 90,
  };
  const { id: equipmentId } = await call('dispatcher', api.equipmentRoutes.create, {
    body: { customerId, model: 'VMC-850', serialNo: unique('TOUR'), ...dates },
  });
  const { qrToken } = await call('dispatcher', api.equipmentRoutes.replaceQrToken, {
    params: { id: equipmentId },
  });
  await alerts(call, equipmentId);

  const fault = {
    contactName: 'Lin',
    contactPhone: '13800001111',
    faultType: 'other',
    description: 'Spindle stops under load',
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fault)) form.append(name, value);
  for (const route of [pages.report, pages.reportScript])
    await call('anonymous', route, { params: { qrToken } });
  const receipt = await call('anonymous', api.reportRoutes.submit, {
    params: { qrToken },
    body: fault,
  });
  await call('anonymous', pages.reportForm, { params: { qrToken }, body: form });
  const token = receipt.trackingUrl.split('/').pop() ?? '';
  const id =
    (await call('dispatcher', orders.list, { query: { q: receipt.orderNumber } })).items[0]?.id ??
    '';
  const params = { id };
  const step = (as: Caller, body: object) => call(as, orders.addEvent, { params, body });

  await call('dispatcher', orders.update, { params, body: { urgency: 'high' } });
  for (const route of [orders.counts, orders.candidates, api.reportRoutes.list])
    await call('dispatcher', route, { params });
  await step('dispatcher', {
    kind: 'dispatched',
    assigneeId: engineerId,
    plannedDate: today,
    text: INTERNAL_MARK,
  });
  await step('engineer', { kind: 'accepted' });
  await step('engineer', { kind: 'check_in', lat: 31.2345, lng: 121.5432 });
  const key = await upload(call, 'engineer');
  await step('engineer', { kind: 'progress', text: 'Opened up', photoKeys: [key] });
  await step('engineer', { kind: 'note', text: INTERNAL_MARK });
  await call('customer', api.mediaRoutes.download, { params: { key }, query: { thumbnail: true } });
  const report = sampleReport('repair', builtInChecklist('repair'), () => 0.4);
  await call('engineer', api.taskReportRoutes.saveDraft, { params, body: report });
  await call('engineer', api.taskReportRoutes.kit, { params });
  await call('dispatcher', api.taskReportRoutes.trainedOperators, { params: { id: customerId } });
  await partsAndCosts(call, id);
  await step('engineer', { kind: 'completed', resolution: 'Replaced the bearing' });

  const scores = { timeliness: 5, quality: 4, attitude: 5 };
  await call('anonymous', api.reportRoutes.rate, { params: { token }, body: scores });
  await afterCompletion(call, id, equipmentId, start);
  await call('dispatcher', orders.get, { params });
  for (const route of [
    pages.tracking,
    pages.trackingPhoto,
    api.recordRoutes.linkPage,
    api.recordRoutes.linkPdf,
  ]) {
    await call('anonymous', route, { params: { token, key } });
  }

  const course = await call('dispatcher', orders.create, {
    body: { type: 'training', customerId, description: 'A course' },
  });
  const steps = [
    ['dispatcher', 'dispatched'],
    ['engineer', 'accepted'],
    ['engineer', 'check_in'],
    ['engineer', 'completed'],
  ] as const;
  for (const [as, kind] of steps) {
    await call(as, orders.addEvent, {
      params: { id: course.id },
      body: { kind, assigneeId: engineerId, resolution: 'Held' },
    });
  }
  await call('anonymous', pages.ratingForm, {
    params: { token: course.trackingUrl?.split('/').pop() ?? '' },
    body: scores,
  });
}

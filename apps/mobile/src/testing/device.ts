import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { orderRoutes } from '@after-sales/contract';
import { openDeviceStorage } from '@/db/device-storage.web';
import { storageName } from '@/db/storage-name';
import { ApiError } from '@/lib/api-error';
import { exchange } from '@/lib/http';
import { previewOrder } from '@/lib/offline/order-preview';
import { viewOfQueue } from '@/lib/offline/steps';
import { Workspace } from '@/lib/offline/workspace';

export type Fault = 'none' | 'lostRequest' | 'lostReply' | 'badGateway' | 'serverError' | 'crash';

/** A device that runs the app's real data layer against a real server, over a faulty network. */
export class Device {
  token: string;
  offline = false;
  /** What happens to each of the next requests. */
  faults: Fault[] = [];
  faultFor = (): Fault => this.faults.shift() ?? 'none';
  requests: string[] = [];
  app: Workspace;
  private readonly diskId = randomUUID();
  private readonly running = new Set<{ app: Workspace; dead: boolean }>();

  constructor(
    private readonly serverUrl: string,
    public session
  ) {
    this.token = session.token;
  }

  get storage() {
    return openDeviceStorage(this.diskId + storageName(this.serverUrl, this.session.user.id));
  }

  get queue() {
    return viewOfQueue(this.app.data.now.steps);
  }

  get crashed() {
    return [...this.running].some(({ app, dead }) => app === this.app && dead);
  }

  async openTab() {
    const tab = { app: undefined, dead: false };
    const { entries, ...storage } = this.storage;
    const write = (changes, guard) =>
      tab.dead ? Promise.reject(new Error('The app was killed')) : entries.write(changes, guard);
    tab.app = await Workspace.open({
      storage: { ...storage, entries: { ...entries, write } },
      call: (request, read) => this.call(tab, request, read),
      userId: this.session.user.id,
      keepsOrders: true,
      newId: randomUUID,
    });
    this.running.add(tab);
    return (this.app = tab.app);
  }

  kill() {
    for (const tab of this.running) {
      tab.dead = true;
      tab.app.close();
    }
    this.running.clear();
  }

  /** Kills the app wherever it is, and starts it again after its lease on sending has run out. */
  async restart() {
    this.kill();
    await this.storage.entries.write([{ shelf: 'marks', key: 'sender', value: 'gone 0' }]);
    return this.openTab();
  }

  order(id) {
    return previewOrder(this.app.data.now.orders.get(id), this.queue, this.session.user);
  }

  async keep(bytes) {
    const key = randomUUID();
    await this.app.files.keep(key, new Uint8Array(bytes));
    return key;
  }

  async tap(orderId, event, app = this.app) {
    const id = randomUUID();
    await app.queue.enqueue({
      route: orderRoutes.addEvent,
      input: { params: { id: orderId }, body: { id, at: new Date().toISOString(), ...event } },
      workOrderId: orderId,
      label: event.kind,
      fileKeys: [...(event.photoKeys ?? []), ...(event.signatureKey ? [event.signatureKey] : [])],
      blocksOrder: event.kind !== 'note',
    });
    return id;
  }

  async reconnect() {
    this.offline = false;
    await this.app.sender.send();
    await this.app.refresh();
  }

  private async call(tab, request, read) {
    const fault = this.offline || tab.dead ? 'lostRequest' : this.faultFor(request);
    if (fault === 'lostRequest') throw new ApiError(0, 'offline', '');
    if (fault === 'badGateway') throw new ApiError(502, 'bad_reply', '');
    if (fault === 'serverError') throw new ApiError(500, 'internal', 'Server error');
    this.requests.push(`${request.method} ${request.path}`);
    const reply = await exchange({ serverUrl: this.serverUrl, token: this.token }, request, read);
    if (fault === 'crash') tab.dead = true;
    if (fault === 'lostReply') throw new ApiError(0, 'timeout', '');
    return reply;
  }
}

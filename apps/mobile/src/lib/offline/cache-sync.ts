import {
  finishedStatuses,
  MAX_PAGE_SIZE,
  openStatuses,
  orderRoutes,
  orderSchema,
  orderSummarySchema,
  pageOf,
  routeUrl,
  type AnyRouteInput,
  type Order,
  type OrderSummary,
} from '@after-sales/contract';
import { isOpen } from '@after-sales/rules';
import { z } from 'zod';
import type { LocalData, TypedChange } from '@/db/local-data';
import { isRefusal } from '../api-error';
import { readJson } from '../http';
import { catalogues, generalReads, readsForOrder } from './fetched-ahead';
import type { KeptFiles } from './kept-files';
import { orderChange, replyChange } from './order-cache';
import type { CallServer } from './server.types';

const RECENT_FINISHED_ORDERS = 20;
const MAX_LIST_ITEMS = 20_000;
const CATALOGUE_MAX_AGE_MS = 10 * 60_000;
const PARALLEL_ORDERS = 4;

const anyPage = pageOf(z.unknown());

export const catalogueKey = (route: { path: string }): string => `all ${route.path}`;
const fetchedMark = (orderId: string): string => `fetched ${orderId}`;

/** What the user may no longer see is simply not kept; any other failure ends the round. */
function unlessRefused(error: unknown): undefined {
  if (!isRefusal(error)) throw error;
  return undefined;
}

async function inBatches<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  for (let start = 0; start < items.length; start += PARALLEL_ORDERS) {
    await Promise.all(items.slice(start, start + PARALLEL_ORDERS).map(work));
  }
}

/** Keeps an engineer's orders, and what belongs to them, on the device ahead of need. */
export class CacheSync {
  constructor(
    private readonly data: LocalData,
    private readonly files: KeptFiles,
    private readonly call: CallServer,
    private readonly userId: string
  ) {}

  /** Orders come first, so that a short spell of signal brings what matters most. */
  async refreshOrders(): Promise<void> {
    const before = this.data.now.orders;
    const listed = new Map((await this.listMine()).map(({ id, version }) => [id, version]));
    const withSteps = this.ordersWithSteps();
    const stale = [...new Set([...listed.keys(), ...withSteps])].filter(
      (id) => !listed.has(id) || listed.get(id) !== before.get(id)?.version
    );
    await inBatches(stale, async (id) => {
      const reply = await this.get(routeUrl(orderRoutes.get, { params: { id } })).catch(
        unlessRefused
      );
      if (reply) await this.data.write(orderChange(this.data, orderSchema.parse(reply)));
    });

    const needed = this.ordersWithSteps();
    // An order that changed during this round may be missing from its lists, yet still be mine.
    const gone = [...before.values()].filter(
      (order) =>
        !listed.has(order.id) &&
        !needed.has(order.id) &&
        this.data.now.orders.get(order.id) === order
    );
    await this.data.write([
      ...gone.flatMap(({ id }): TypedChange[] => [
        { shelf: 'orders', key: id },
        { shelf: 'marks', key: fetchedMark(id) },
      ]),
      { shelf: 'marks', key: 'syncedAt', value: new Date().toISOString() },
    ]);
  }

  /** `alsoFor` names orders to read again even though their version is unchanged. */
  async refreshBelongings(alsoFor: ReadonlySet<string | undefined>): Promise<void> {
    await inBatches([...this.data.now.orders.values()], async (order) => {
      const paths = readsForOrder(order).filter((path) => path !== null);
      const mark = { key: fetchedMark(order.id), value: `${order.version} ${paths.length}` };
      if (this.data.now.marks.get(mark.key) === mark.value && !alsoFor.has(order.id)) return;
      const replies = await Promise.all(paths.map((path) => this.fetchReply(path)));
      await this.data.write([...replies.flat(), { shelf: 'marks', ...mark }]);
    });
  }

  async refreshLibrary(): Promise<void> {
    for (const path of generalReads) {
      if (!this.isYounger(path, CATALOGUE_MAX_AGE_MS)) {
        await this.data.write(await this.fetchReply(path));
      }
    }
    for (const route of catalogues) {
      await this.refreshCatalogue(route, CATALOGUE_MAX_AGE_MS).catch(unlessRefused);
    }
    for (const order of this.data.now.orders.values()) {
      for (const key of this.photosToKeep(order)) {
        await this.files.download(key).catch(unlessRefused);
      }
    }
  }

  async refreshCatalogue(route: { path: string }, maxAgeMs: number): Promise<void> {
    const key = catalogueKey(route);
    if (this.isYounger(key, maxAgeMs)) return;
    await this.data.write([replyChange(key, await this.listAll(route))]);
  }

  private photosToKeep(order: Order): string[] {
    return isOpen(order.status) ? order.events.flatMap((event) => event.photoKeys) : [];
  }

  private isYounger(key: string, maxAgeMs: number): boolean {
    return Math.abs(Date.now() - (this.data.now.replies.get(key)?.savedAt ?? 0)) < maxAgeMs;
  }

  private ordersWithSteps(): Set<string> {
    return new Set([...this.data.now.steps.values()].flatMap((step) => step.workOrderId ?? []));
  }

  private async listMine(): Promise<OrderSummary[]> {
    const assigneeId = this.userId;
    const recent = { assigneeId, status: finishedStatuses.join(), limit: RECENT_FINISHED_ORDERS };
    const [open, finished] = await Promise.all([
      this.listAll(orderRoutes.list, { assigneeId, status: openStatuses.join() }),
      this.get(routeUrl(orderRoutes.list, { query: recent })),
    ]);
    return z.array(orderSummarySchema).parse([...open, ...anyPage.parse(finished).items]);
  }

  private async listAll(
    route: { path: string },
    filters?: AnyRouteInput['query']
  ): Promise<unknown[]> {
    const items: unknown[] = [];
    let cursor: string | null = null;
    do {
      const query: AnyRouteInput['query'] = { ...filters, limit: MAX_PAGE_SIZE, cursor };
      const page = anyPage.parse(await this.get(routeUrl(route, { query })));
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && items.length < MAX_LIST_ITEMS);
    return items;
  }

  private async fetchReply(path: string): Promise<TypedChange[]> {
    const reply = await this.get(path).catch(unlessRefused);
    return reply === undefined ? [] : [replyChange(path, reply)];
  }

  private get(path: string): Promise<unknown> {
    return this.call({ method: 'GET', path }, readJson);
  }
}

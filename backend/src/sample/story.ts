import {
  costLineRoutes,
  faultEntryRoutes,
  orderRoutes,
  partRequestRoutes,
  reportRoutes,
  stockRoutes,
  type Equipment,
  type Order,
  type OrderStatus,
  type OrderType,
  type RouteInput,
} from '@after-sales/contract';
import { builtInChecklist, calendarDateAt, plusDays } from '@after-sales/rules';
import { sampleReport } from '../modules/tasks/service';
import { SAMPLE_TIME_ZONE, type Member, type SampleCompany } from './company';
import { jobs, plants, ratingComments, type Job } from './content';
import type { Random } from './random';

/** The time that the product reads while the sample is made; undefined is the real time. */
export interface SampleClock {
  at: number | undefined;
}

export interface Plot {
  type: OrderType;
  /** Where the story stops. */
  status: OrderStatus;
  startsAt: number;
  machine: Equipment;
  engineer: Member;
}

/** No story takes longer than this, from creation to settlement. */
export const STORY_HOURS = 60;

type Step = RouteInput<typeof orderRoutes.addEvent>['body'];

async function open(
  company: SampleCompany,
  { type, machine }: Plot,
  job: Job,
  random: Random,
  today: string
): Promise<Order> {
  const { dispatcher } = company;
  const { description, faultType } = job;
  const urgency = faultType ? random.pick(['high', 'normal', 'normal', 'low'] as const) : 'normal';
  const { id: equipmentId } = machine;
  if (!faultType) {
    return dispatcher.call(orderRoutes.create, {
      body: { type, equipmentId, description, dueDate: plusDays(today, 7) },
    });
  }
  const contactName = plants.find(({ name }) => name === machine.customerName)?.contactName ?? '';
  const body = {
    contactName,
    contactPhone: `1370013${random.between(1000, 9999)}`,
    faultType,
    description,
    urgency,
  };
  const { orderNumber: q } = await company.anonymous(reportRoutes.submit, {
    params: machine,
    body,
  });
  const { items } = await dispatcher.call(orderRoutes.list, { query: { q } });
  return dispatcher.call(orderRoutes.get, { params: { id: items[0]?.id ?? '' } });
}

/** Takes one order from its beginning to the plot's status, as its people would. */
export async function tellStory(
  company: SampleCompany,
  plot: Plot,
  clock: SampleClock,
  random: Random
): Promise<void> {
  const { dispatcher, storekeeper } = company;
  const { type, status, engineer } = plot;
  const job = random.pick(jobs[type]);
  let now = (clock.at = plot.startsAt);
  const wait = (min: number, max: number): void => {
    clock.at = now = Math.min(now + random.between(min, max) * 60_000, Date.now());
  };
  const today = calendarDateAt(new Date(now), SAMPLE_TIME_ZONE);
  const { id: workOrderId, trackingUrl = '' } = await open(company, plot, job, random, today);
  const take = (as: Member, body: Step): Promise<Order> =>
    as.call(orderRoutes.addEvent, { params: { id: workOrderId }, body });

  async function work(): Promise<void> {
    await take(engineer, { kind: 'progress', text: job.progress });
    const part = company.parts.find(({ code }) => code === job.partCode);
    if (!part) return;
    const request = await engineer.call(partRequestRoutes.create, {
      body: { workOrderId, partId: part.id, quantity: 1 },
    });
    if (status === 'in_progress') return;
    if (request.stock <= part.minStock) {
      await storekeeper.call(stockRoutes.move, {
        body: { partId: part.id, delta: 12, reason: 'receive' },
      });
    }
    await storekeeper.call(partRequestRoutes.issue, { params: request });
  }

  async function complete(): Promise<void> {
    const labour = {
      workOrderId,
      category: 'labour',
      rate: 'labourHour',
      quantity: random.between(6, 16) / 4,
    } as const;
    const travel = {
      workOrderId,
      category: 'travel',
      rate: 'kilometre',
      quantity: random.between(12, 180),
    } as const;
    for (const body of [labour, travel]) await engineer.call(costLineRoutes.create, { body });
    const known = job.cause
      ? await engineer.call(faultEntryRoutes.list, { query: { q: job.cause } })
      : undefined;
    const report = sampleReport(type, builtInChecklist(type), random, new Date(now).toISOString());
    const signing = { noSignatureReason: 'Confirmed by the shift leader on the phone' };
    await take(engineer, {
      kind: 'completed',
      resolution: job.resolution,
      faultEntryId: known?.items[0]?.id,
      report,
      ...signing,
    });
  }

  async function rate(): Promise<void> {
    const stars = (): number => random.pick([5, 5, 5, 4, 4, 3]);
    const body = {
      timeliness: stars(),
      quality: stars(),
      attitude: stars(),
      comment: random.pick(ratingComments),
    };
    await company.anonymous(reportRoutes.rate, {
      params: { token: trackingUrl.split('/').pop() ?? '' },
      body,
    });
    const { items: lines } = await dispatcher.call(costLineRoutes.list, { query: { workOrderId } });
    await dispatcher.call(costLineRoutes.approveMany, { body: { lines } });
  }

  const plannedDate = plusDays(
    today,
    ['dispatched', 'accepted'].includes(status) ? random.between(0, 3) : 0
  );
  const chapters: [OrderStatus, minutes: [number, number], () => Promise<unknown>][] = [
    [
      'dispatched',
      [4, 25],
      () => take(dispatcher, { kind: 'dispatched', assigneeId: engineer.id, plannedDate }),
    ],
    ['accepted', [2, 15], () => take(engineer, { kind: 'accepted' })],
    [
      'on_site',
      [40, 150],
      () => take(engineer, { kind: 'check_in', lat: 31 + random(), lng: 120 + random() }),
    ],
    ['in_progress', [15, 45], work],
    ['completed', [75, 190], complete],
    ['rated', [20, 900], rate],
    ['settled', [600, 2000], () => take(dispatcher, { kind: 'settled' })],
  ];
  if (status === 'cancelled') {
    wait(10, 90);
    await take(dispatcher, { kind: 'cancelled', text: 'The customer no longer needs the visit.' });
  }
  const last = chapters.findIndex(([reached]) => reached === status);
  for (const [, minutes, tell] of chapters.slice(0, last + 1)) {
    wait(...minutes);
    await tell();
  }
}

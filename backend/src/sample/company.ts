import {
  customerRoutes,
  equipmentRoutes,
  faultEntryRoutes,
  partCategoryRoutes,
  partRoutes,
  rateCardRoutes,
  routeUrl,
  userRoutes,
  type AnyRouteInput,
  type Equipment,
  type Part,
  type Role,
  type Route,
  type RouteInput,
  type RouteReply,
  type User,
} from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import { calendarDateAt, plusDays } from '@after-sales/rules';
import { startSession } from '../modules/auth/service';
import { createOrganisation } from '../modules/organisation/service';
import { createUser } from '../modules/users/service';
import type { Product } from '../product';
import { jobs, models, people, plants, stockItems } from './content';
import type { Random } from './random';

export const SAMPLE_TIME_ZONE = 'Asia/Shanghai';

export type Call = <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteReply<R>>;

export interface Member extends User {
  call: Call;
}

export interface SampleCompany extends Record<Role, Member> {
  engineers: Member[];
  machines: Equipment[];
  parts: Part[];
  /** Calls as somebody who is not signed in. */
  anonymous: Call;
}

/** The sample goes through the same routes and rules as users' work does. */
function callerOf({ server }: Product, token?: string): Call {
  return async <R extends Route>(route: R, input: RouteInput<R>) => {
    const parts = input as AnyRouteInput;
    const reply = await server.inject({
      method: route.method,
      url: routeUrl(route, parts),
      payload: parts.body as object | undefined,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (reply.statusCode >= 400) throw new Error(`${route.method} ${route.path}: ${reply.body}`);
    return reply.json<RouteReply<R>>();
  };
}

async function addMachines(admin: Member, random: Random, today: string): Promise<Equipment[]> {
  const machines: Equipment[] = [];
  for (const [index, plant] of plants.entries()) {
    const contactPhone = `+86138001380${10 + index}`;
    const customer = await admin.call(customerRoutes.create, { body: { ...plant, contactPhone } });
    for (let bay = 1; bay <= 4; bay++) {
      const age = random.between(400, 1300);
      const installDate = plusDays(today, -age);
      const body = {
        customerId: customer.id,
        model: random.pick(models),
        serialNo: `NF${installDate.slice(2, 4)}-${1040 + machines.length * 37}`,
        location: `Bay ${bay}`,
        installDate,
        warrantyEnd: plusDays(installDate, 730),
        maintenanceIntervalDays: 180,
        lastMaintenanceDate: plusDays(today, -random.between(20, 190)),
        inspectionIntervalDays: bay === 1 ? 90 : null,
        lastInspectionDate: bay === 1 ? plusDays(today, -random.between(20, 95)) : null,
      };
      machines.push(await admin.call(equipmentRoutes.create, { body }));
    }
  }
  return machines;
}

async function addParts(admin: Member): Promise<Part[]> {
  const categoryIds = new Map<string, string>();
  const parts: Part[] = [];
  for (const [category, code, name, unitPrice, stock, minStock] of stockItems) {
    const categoryId =
      categoryIds.get(category) ??
      (await admin.call(partCategoryRoutes.create, { body: { name: category } })).id;
    categoryIds.set(category, categoryId);
    parts.push(
      await admin.call(partRoutes.create, {
        body: { categoryId, code, name, unitPrice, stock, minStock },
      })
    );
  }
  return parts;
}

/** The organisation with its people, customers, machines, parts, rates and fault library. */
export async function foundCompany(
  product: Product,
  random: Random,
  today = calendarDateAt(new Date(), SAMPLE_TIME_ZONE)
): Promise<SampleCompany> {
  const { ctx } = product;
  const { id: orgId } = await createOrganisation(ctx, {
    name: 'Northfield Machine Tools',
    timeZone: SAMPLE_TIME_ZONE,
    currency: 'CNY',
    servicePhone: '+864008001234',
    address: '1 Northfield Industrial Park, Suzhou',
  });
  const signIn = async (user: User): Promise<Member> => ({
    ...user,
    call: callerOf(product, (await startSession(ctx, user)).token),
  });
  const founder = { orgId, role: 'admin', language: 'en' } as const;
  const admin = await signIn(
    await createUser(ctx, founder, {
      name: 'Alex Morgan',
      email: 'admin@example.com',
      role: 'admin',
    })
  );
  const members: Member[] = [];
  async function hire(role: Role, name: string, customerId?: string): Promise<void> {
    const number = members.filter((member) => member.role === role).length + 1;
    const body = {
      role,
      name,
      customerId,
      email: `${role}${number}@example.com`,
      phone: `+86139001390${10 + members.length}`,
    };
    members.push(await signIn(await admin.call(userRoutes.create, { body })));
  }
  for (const [role, name] of people) await hire(role, name);
  const machines = await addMachines(admin, random, today);
  await hire('customer', 'Lin Wei', machines[0]?.customerId);

  await admin.call(rateCardRoutes.update, {
    body: {
      labourHour: '280',
      overtimeHour: '420',
      travelHour: '120',
      kilometre: '2.20',
      dailyAllowance: '300',
    },
  });
  for (const {
    description: symptom,
    cause = '',
    resolution: fix,
    faultType = 'other',
  } of jobs.repair) {
    const tags = [translators.en(`faultType.${faultType}`)];
    await admin.call(faultEntryRoutes.create, { body: { symptom, cause, fix, tags } });
  }
  const first = (role: Role): Member => members.find((member) => member.role === role) ?? admin;
  return {
    admin,
    dispatcher: first('dispatcher'),
    storekeeper: first('storekeeper'),
    engineer: first('engineer'),
    customer: first('customer'),
    engineers: members.filter(({ role }) => role === 'engineer'),
    machines,
    parts: await addParts(admin),
    anonymous: callerOf(product),
  };
}

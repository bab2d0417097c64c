// One pass through every route with real inputs. The access tests, the bad-input tests and the
// benchmark all ride on it, so a route that it lacks fails them.
import * as api from '@after-sales/contract';
import type { Route } from '@after-sales/contract';
import type { Perform, TourStart } from './calls';
import { accounts, masterData } from './office';
import { serviceCall } from './service-call';

export { INTERNAL_MARK, type Perform } from './calls';

/** What one pass cannot do: it happens once, ends a sign-in, needs a device, or is a stream. */
export const routesOffTour: readonly Route[] = [
  api.authRoutes.setup,
  api.authRoutes.signOut,
  api.backupRoutes.start,
  api.notificationRoutes.live,
  api.passkeyRoutes.add,
  api.passkeyRoutes.remove,
  api.passkeyRoutes.signIn,
];

export async function tour(call: Perform, start: TourStart): Promise<void> {
  await serviceCall(call, start);
  await masterData(call, start);
  await accounts(call);
}

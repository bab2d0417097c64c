import * as api from '@after-sales/contract';
import type { AnyRouteInput, Role, Route, RouteReply } from '@after-sales/contract';
import { randomToken } from '../../core/tokens';
import { formWith, testPhoto } from '../client';

export type Caller = Role | 'anonymous';

/** Makes one call, and returns its JSON reply. */
export type Perform = <R extends Route>(
  as: Caller,
  route: R,
  input?: AnyRouteInput
) => Promise<RouteReply<R>>;

export interface TourStart {
  engineerId: string;
  /** The customer that the `customer` caller belongs to. */
  customerId: string;
  today: string;
}

/** Written wherever customers must not read. */
export const INTERNAL_MARK = 'for-staff-only';

export const unique = (prefix: string): string =>
  `${prefix}-${randomToken().replace(/[\W_]/g, '').slice(0, 10)}`;

export async function upload(call: Perform, as: Caller): Promise<string> {
  return (await call(as, api.mediaRoutes.upload, { body: formWith(await testPhoto()) })).fileKey;
}

import { organisationRoutes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { getOrganisation, updateOrganisation } from './service';

export const organisationModule: Module = (router, ctx) => {
  router.handle(organisationRoutes.getOrganisation, ({ actor }) =>
    getOrganisation(ctx, actor.orgId)
  );
  router.handle(organisationRoutes.updateOrganisation, ({ actor, body }) =>
    updateOrganisation(ctx, actor.orgId, body)
  );
};

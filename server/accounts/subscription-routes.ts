import { Type } from '@sinclair/typebox';
import { Flag, List, OneOf } from '@/models/schemas/values';
import type { Routes } from '../context';
import type { Db } from '../db/tables';
import { HttpError } from '../http/errors';
import { once } from '../http/once';
import { requestId } from '../http/schemas';
import {
  endSubscription,
  extendSubscription,
  getSubscription,
  PLAN_DAYS,
  PLAN_IDS,
  subscriptionSchema,
  type Subscription,
} from './subscriptions';

const planId = OneOf(PLAN_IDS);
const plans = PLAN_IDS.map((id) => ({ id, days: PLAN_DAYS[id] }));
const response = { 200: subscriptionSchema };

export const subscriptionRoutes: Routes = (app, { db, settings, clock, live }) => {
  async function changeOwn(userId: string, change: () => Promise<void>): Promise<Subscription> {
    if (!settings.selfService)
      throw new HttpError('forbidden', 'Ask whoever runs this server to change your subscription.');
    await change();
    for (const { id } of await db.selectFrom('projects').select('id').where('owner_id', '=', userId).execute())
      live.announce(id);
    return getSubscription(db, userId, clock.now());
  }

  app.get('/subscription', { schema: { summary: "Read one's own subscription", response } }, ({ userId }) =>
    getSubscription(db, userId, clock.now()),
  );

  app.get(
    '/subscription/plans',
    {
      schema: {
        summary: 'List the plans',
        response: {
          200: Type.Object({ plans: List(Type.Object({ id: planId, days: Type.Integer() })), selfService: Flag }),
        },
      },
    },
    async () => ({ plans, selfService: settings.selfService }),
  );

  app.post(
    '/subscription',
    {
      schema: {
        summary: 'Start a subscription, or add to its days; no payment is taken',
        body: Type.Object({ planId, requestId }),
        response,
      },
    },
    (request) => {
      const { userId, body } = request;
      const extend = (trx: Db): Promise<void> => extendSubscription(trx, userId, PLAN_DAYS[body.planId], clock.now());
      return changeOwn(userId, () =>
        db.transaction().execute((trx) => once(trx, request, clock.now(), () => extend(trx))),
      );
    },
  );

  app.delete('/subscription', { schema: { summary: 'End the subscription now', response } }, ({ userId }) =>
    changeOwn(userId, () => endSubscription(db, userId, clock.now())),
  );
};

import {
  notificationSchema,
  notificationSettingsSchema,
  pageOf,
  pageQuerySchema,
} from '@margenfox/contract';
import { z } from 'zod';
import { listTimeZones } from '../account/timeZones.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { readFeed } from './feed.ts';
import { changeSettings, readSettings } from './settings.ts';

export function notificationRoutes(app: App, context: Context): void {
  const { db } = context;
  const response = { 200: notificationSettingsSchema };

  app.get(
    '/notifications',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    ({ sellerId, caller, query }) =>
      readFeed(context, sellerId, caller.sessionId, query.cursor),
  );

  app.get('/settings/notifications', { schema: { response } }, ({ caller }) =>
    readSettings(db, caller),
  );

  app.put(
    '/settings/notifications',
    { schema: { body: notificationSettingsSchema.partial(), response } },
    ({ caller, sellerId, body }) => changeSettings(db, caller, sellerId, body),
  );

  // Hermes cannot list time zones itself.
  app.get(
    '/time-zones',
    { schema: { response: { 200: pageOf(z.string()) } } },
    async () => ({
      items: await listTimeZones(db),
      nextCursor: null,
    }),
  );
}

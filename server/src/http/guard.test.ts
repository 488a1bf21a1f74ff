import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { found } from '../../../dev/amazon/world.ts';
import { refusalOf } from '../../../dev/testing/api/answers.ts';
import { addBusySeller } from '../../../dev/testing/api/busySeller.ts';
import { purchase } from '../../../dev/testing/api/purchases.ts';
import { addUser, apiWith, signIn } from '../../../dev/testing/api/users.ts';
import {
  addTestSeller,
  anonymousApi,
  startServer,
} from '../../../dev/testing/harness.ts';
import type { App } from './app.ts';

const PUBLIC_ROUTES = [
  'GET /connect',
  'GET /connect/done',
  'GET /desk',
  'GET /health',
  'GET /openapi.json',
  'GET /password',
  'GET /reset-password',
  'GET /sign-up',
  'POST /auth/apple',
  'POST /auth/google',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /connect',
  'POST /desk',
  'POST /password',
  'POST /reset-password',
  'POST /sign-up',
];

const ROUTES_FOR_ANY_USER = [
  'DELETE /me',
  'GET /me',
  'POST /auth/logout-everywhere',
  'PUT /me',
  'PUT /me/identities/:provider',
];

/** Valid for every route with an `:id`, so that none stops at its validation. */
const BODY = {
  ...purchase(),
  monitored: true,
  ids: ['00000000-0000-4000-8000-000000000000'],
  externalCaseId: '12345678901',
  body: 'An answer',
};

// Fastify announces each instance before its first route, the local Amazon's too.
const declared: { app: App; route: string }[] = [];
subscribe('fastify.initialization', message => {
  const app = z.object({ fastify: z.custom<App>() }).parse(message).fastify;
  app.addHook('onRoute', ({ method, url }) => {
    declared.push(
      ...[method].flat().map(verb => ({ app, route: `${verb} ${url}` })),
    );
  });
});

const stack = await startServer();
const owner = await addBusySeller(stack);
const stranger = await addTestSeller(stack);
const routes = declared
  .filter(
    ({ app, route }) => app === stack.app && !/^(HEAD|OPTIONS)/.test(route),
  )
  .map(({ route }) => route)
  .toSorted();
const idRoutes = routes.filter(
  route => route.includes(':') && !ROUTES_FOR_ANY_USER.includes(route),
);

function send(api: AxiosInstance, route: string) {
  const [method, pattern = ''] = route.split(' ');
  const url = pattern.replace(
    /^(.*)\/:id\b/,
    (_match, path) => `${path}/${found(owner.ids[path], `id for ${path}`)}`,
  );
  return api.request({
    method,
    url,
    data: method === 'GET' ? undefined : BODY,
  });
}

async function routesNotRefused(
  api: AxiosInstance,
  refusal: string,
  among = routes,
) {
  const others = [];
  for (const route of among) {
    if (refusalOf(await send(api, route)) !== refusal) {
      others.push(route);
    }
  }
  return others;
}

test('every route but the public ones needs a session', async () => {
  assert.deepEqual(
    await routesNotRefused(anonymousApi(stack), '401 accessTokenRefused'),
    PUBLIC_ROUTES,
  );
});

test("every other route but the user's own needs a seller account", async () => {
  const api = apiWith(stack, await signIn(stack, await addUser(stack)));
  const exempt = [...PUBLIC_ROUTES, ...ROUTES_FOR_ANY_USER];
  const others = routes.filter(route => !exempt.includes(route));
  assert.deepEqual(
    await routesNotRefused(api, '403 noSellerAccount', others),
    [],
  );
  assert.equal((await api.get('/me')).data.sellerAccountId, null);
});

test("another seller's id answers 404 on every route that takes one", async () => {
  assert.deepEqual(
    await routesNotRefused(stranger.api, '404 notFound', idRoutes),
    [],
  );
});

test("no list shows anything of another seller's", async () => {
  const lists = routes.filter(route => /^GET [^:]*$/.test(route));
  for (const route of lists) {
    const answer = JSON.stringify((await send(stranger.api, route)).data);
    assert.deepEqual(
      Object.values(owner.ids).filter(id => answer.includes(id)),
      [],
      route,
    );
  }
});

test('figures are kept out of HTTP caches', async () => {
  const { headers } = await owner.api.get('/overview');
  assert.equal(headers['cache-control'], 'no-store');
});

test('an id that is no UUID and an unknown path answer 404', async () => {
  assert.equal(refusalOf(await owner.api.get('/products/7')), '404 notFound');
  assert.equal(refusalOf(await owner.api.get('/nowhere')), '404 notFound');
});

test('the same requests find their subject when its owner sends them', async () => {
  const deletions = ['DELETE /purchases/:id', 'DELETE /purchases/import/:id'];
  const deletionsLast = [
    ...idRoutes.filter(route => !deletions.includes(route)),
    ...deletions,
  ];
  assert.deepEqual(
    await routesNotRefused(owner.api, '404 notFound', deletionsLast),
    deletionsLast,
  );
});

test('the OpenAPI description covers every route but itself and the pages', () => {
  const described = Object.entries(stack.app.swagger().paths ?? {}).flatMap(
    ([path, operations]) =>
      Object.keys(operations ?? {}).map(
        method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/, ':$1')}`,
      ),
  );
  const undescribed = routes
    .filter(route => !described.includes(route))
    .map(route => route.split(' ')[1]);
  assert.deepEqual(
    new Set(undescribed),
    new Set([
      '/connect',
      '/connect/done',
      '/desk',
      '/openapi.json',
      '/password',
      '/reset-password',
      '/sign-up',
    ]),
  );
});

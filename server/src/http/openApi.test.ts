import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestStack } from '../../../dev/testing/testStack.ts';

const stack = await createTestStack();
after(() => stack.stop());
const { paths } = (await stack.app.inject('/openapi.json')).json();

test("a route's answer is described by the contract's schema", () => {
  const { content } = paths['/me'].get.responses[200];
  assert.equal(
    content['application/json'].schema.properties.email.type,
    'string',
  );
});

test('a route that declares no answer is described as 204 without a body', () => {
  assert.deepEqual(Object.keys(paths['/me'].delete.responses[204]), [
    'description',
  ]);
});

test('only a route that needs a session asks for the bearer token', () => {
  assert.deepEqual(paths['/me'].get.security, [{ session: [] }]);
  assert.deepEqual(paths['/auth/login'].post.security, []);
});

import assert from 'node:assert/strict';

/** Compares the named fields, and no others. */
export function assertHas<Value extends object>(
  actual: Value | undefined,
  expected: Partial<NoInfer<Value>>,
): void {
  assert.ok(actual, 'There is nothing to compare');
  const named = Object.entries(actual).filter(([key]) => key in expected);
  assert.deepEqual(Object.fromEntries(named), expected);
}

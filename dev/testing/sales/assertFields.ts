import assert from 'node:assert/strict';
import { pickBy } from 'es-toolkit';

/** Compares only the fields that `expected` names. */
export function assertFields<Value extends object>(
  actual: Value | null | undefined,
  expected: Partial<NoInfer<Value>>,
): void {
  assert.ok(actual);
  assert.deepEqual(
    pickBy(actual, (_value, name) => name in expected),
    expected,
  );
}

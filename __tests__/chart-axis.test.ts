import { expect, test } from '@jest/globals';
import { axisFor } from '../src/shared/utils/chartAxis';

test('an axis of gains starts at zero', () => {
  expect(axisFor([88.05, 164.42]).ticks).toEqual([0, 50, 100, 150, 200]);
});

test('an axis with a loss reaches below it and passes through zero', () => {
  expect(axisFor([-12.4, 31]).ticks).toEqual([-20, 0, 20, 40]);
});

test('an axis of nothing but zero still has a height', () => {
  expect(axisFor([0]).span).toBe(1);
});

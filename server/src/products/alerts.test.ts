import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertsBetween } from './alerts.ts';

const OURS = { buyBoxPrice: '10.00', buyBoxIsOurs: true, sellerCount: 3 };
const THEIRS = { ...OURS, buyBoxIsOurs: false };

test('losing the Buy Box alerts; winning it or still lacking it does not', () => {
  assert.deepEqual(alertsBetween(OURS, THEIRS), [
    { type: 'buyBoxLost', oldValue: '10.00', newValue: '10.00' },
  ]);
  assert.deepEqual(alertsBetween(THEIRS, OURS), []);
  assert.deepEqual(alertsBetween(THEIRS, THEIRS), []);
});

test('a fourth seller alerts, and one leaving does not', () => {
  assert.deepEqual(alertsBetween(OURS, { ...OURS, sellerCount: 4 }), [
    { type: 'newSeller', oldValue: '3', newValue: '4' },
  ]);
  assert.deepEqual(alertsBetween(OURS, { ...OURS, sellerCount: 2 }), []);
});

test('a price one cent lower alerts, and a higher one does not', () => {
  assert.deepEqual(alertsBetween(OURS, { ...OURS, buyBoxPrice: '9.99' }), [
    { type: 'priceDrop', oldValue: '10.00', newValue: '9.99' },
  ]);
  assert.deepEqual(alertsBetween(OURS, { ...OURS, buyBoxPrice: '10.01' }), []);
});

test('a Buy Box that vanishes or comes back is no price drop', () => {
  const nobodys = { ...THEIRS, buyBoxPrice: null };
  assert.deepEqual(alertsBetween(THEIRS, nobodys), []);
  assert.deepEqual(alertsBetween(nobodys, THEIRS), []);
});

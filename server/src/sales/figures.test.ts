import { test } from 'node:test';
import { assertFields } from '../../../dev/testing/sales/assertFields.ts';
import { figuresOf } from './figures.ts';

const ORDER = {
  units: 1,
  orderGross: '23.80',
  orderVat: '3.80',
  orderExtras: '0.00',
  isBusiness: false,
  unitFeeEstimate: '3.47',
};
const POSTING = { units: 1, gross: '23.80', vat: '3.80', fees: '3.21' };
const VAT = { rate: '0.19', amazonStatesVat: true };
const WITHOUT_VAT = { ...ORDER, orderVat: null };
const UNPRICED = { ...WITHOUT_VAT, orderGross: null };

test('a sale that is not posted has its estimated fees', () => {
  assertFields(figuresOf(ORDER, [], VAT), {
    revenueGross: '23.8',
    revenueNet: '20',
    fees: '3.47',
    unpostedUnits: 1,
  });
});

test('the actual fee replaces the estimate', () => {
  assertFields(figuresOf(ORDER, [POSTING], VAT), {
    fees: '3.21',
    unpostedUnits: 0,
  });
});

test('the posted price replaces the ordered one', () => {
  const posting = { ...POSTING, gross: '11.90', vat: '1.90' };
  assertFields(figuresOf(ORDER, [posting], VAT), {
    revenueGross: '11.9',
    revenueNet: '10',
  });
});

test('only the units that are not posted are estimated', () => {
  const order = { ...ORDER, units: 3, orderGross: '71.40', orderVat: '11.40' };
  assertFields(figuresOf(order, [POSTING], VAT), {
    revenueNet: '60',
    fees: '10.15',
    unpostedUnits: 2,
  });
});

test('fees that are neither posted nor estimated are unknown, not 0', () => {
  const order = { ...ORDER, unitFeeEstimate: null };
  assertFields(figuresOf(order, [], VAT), { revenueGross: '23.8', fees: null });
});

test('a sale without a price has no figures', () => {
  assertFields(figuresOf(UNPRICED, [], VAT), {
    revenueGross: null,
    revenueNet: null,
    fees: null,
  });
});

test('a posting gives a sale the price that its order lacks', () => {
  assertFields(figuresOf(UNPRICED, [POSTING], VAT), {
    revenueNet: '20',
    fees: '3.21',
  });
});

test("where Amazon states no VAT, the product's rate applies", () => {
  const order = { ...WITHOUT_VAT, orderGross: '21.40' };
  assertFields(figuresOf(order, [], { ...VAT, rate: '0.07' }), {
    revenueNet: '20',
  });
});

test('a posting without VAT to a consumer still loses it', () => {
  assertFields(figuresOf(WITHOUT_VAT, [{ ...POSTING, vat: null }], VAT), {
    revenueNet: '20',
  });
});

test('VAT is not stripped from a reverse-charged sale', () => {
  const order = { ...WITHOUT_VAT, isBusiness: true, orderGross: '20.00' };
  const posting = { ...POSTING, gross: '20.00', vat: null };
  assertFields(figuresOf(order, [], VAT), { revenueNet: '20' });
  assertFields(figuresOf(order, [posting], VAT), { revenueNet: '20' });
});

test('a business sale whose order states VAT loses it, though its posting states none', () => {
  const order = { ...ORDER, isBusiness: true };
  assertFields(figuresOf(order, [{ ...POSTING, vat: null }], VAT), {
    revenueNet: '20',
  });
});

test('a business sale loses VAT where Amazon never states any', () => {
  const order = { ...WITHOUT_VAT, isBusiness: true };
  assertFields(figuresOf(order, [], { ...VAT, amazonStatesVat: false }), {
    revenueNet: '20',
  });
});

test('shipping that the buyer pays adds as much to the fees as to the net revenue', () => {
  const order = {
    ...ORDER,
    orderGross: '27.37',
    orderVat: '4.37',
    orderExtras: '3.57',
  };
  assertFields(figuresOf(order, [], VAT), { revenueNet: '23', fees: '6.47' });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  breakEvenPrice,
  grossOf,
  netOf,
  outcomeOf,
  outcomeOfOffer,
  toCents,
  toUnitCost,
  type PricedOffer,
} from './profit.ts';

const GERMAN = {
  salePrice: '29.99',
  vatRate: '0.19',
  referralFee: '4.50',
  fulfilmentFee: '3.50',
  otherFees: '0',
};
const HALF_A_CENT = {
  salePrice: '19.95',
  vatRate: '0.20',
  referralFee: '2.99',
  fulfilmentFee: '3.32',
};

/** Profit, margin and ROI. */
function figures(offer: Partial<PricedOffer>, cost: string): (string | null)[] {
  const { profit, margin, roi } = outcomeOfOffer({ ...GERMAN, ...offer }, cost);
  return [profit, margin, roi];
}

test('a sale in Germany loses 19 % VAT, its fees and its cost', () => {
  assert.deepEqual(figures({}, '10.00'), ['7.20', '28.58', '72.02']);
});

test('a sale in France loses 20 % VAT', () => {
  const offer = { vatRate: '0.20', fulfilmentFee: '5.07' };
  assert.deepEqual(figures(offer, '10.00'), ['5.42', '21.69', '54.22']);
});

test('a digital services fee in Italy counts too', () => {
  const offer = { vatRate: '0.22', fulfilmentFee: '4.54', otherFees: '0.14' };
  assert.deepEqual(figures(offer, '10.00'), ['5.40', '21.98', '54.02']);
});

test('a sale in Spain loses 21 % VAT', () => {
  const offer = { vatRate: '0.21', fulfilmentFee: '3.74' };
  assert.deepEqual(figures(offer, '10.00'), ['6.55', '26.41', '65.45']);
});

test('a cost counts with all four of its places', () => {
  assert.deepEqual(figures({}, '12.5966'), ['4.61', '18.27', '36.56']);
});

test('a book has 7 % VAT and a closing fee', () => {
  const offer = { vatRate: '0.07', otherFees: '1.01' };
  assert.deepEqual(figures(offer, '10.00'), ['9.02', '32.18', '90.18']);
});

test('a cost of 0 has no ROI', () => {
  assert.deepEqual(figures({}, '0'), ['17.20', '68.26', null]);
});

test('a loss has a negative margin and ROI', () => {
  assert.deepEqual(figures({}, '20.1176'), ['-2.92', '-11.57', '-14.49']);
});

test('half a cent of profit rounds up', () => {
  assert.deepEqual(figures(HALF_A_CENT, '5.00'), ['5.32', '31.97', '106.30']);
});

test('half a cent of loss rounds away from zero', () => {
  assert.deepEqual(figures(HALF_A_CENT, '12.00'), [
    '-1.69',
    '-10.14',
    '-14.04',
  ]);
});

test('half a cent that was summed from thirds still rounds up', () => {
  assert.equal(outcomeOf('25.0749999999', '9.00', '6.00').profit, '10.08');
});

test('a unit given away has no margin', () => {
  assert.deepEqual(outcomeOf('0', '3.00', '10.00'), {
    profit: '-13.00',
    margin: null,
    roi: '-130.00',
  });
});

test('a loss of less than half a cent has no minus sign', () => {
  assert.equal(toCents('-0.004'), '0.00');
});

test('a shelf price converts to a unit cost and back to itself', () => {
  assert.equal(toUnitCost(netOf('14.99', '0.19')), '12.5966');
  assert.equal(toCents(grossOf('12.5966', '0.19')), '14.99');
});

test('the break-even price rounds down', () => {
  assert.equal(breakEvenPrice({ ...GERMAN, vatRate: '0.07' }, '0'), '20.02');
});

test('a break-even price of whole cents keeps its last cent', () => {
  assert.equal(breakEvenPrice(GERMAN, '0.19'), '20.47');
  assert.equal(
    breakEvenPrice({ ...GERMAN, salePrice: '19.99' }, '0.19'),
    '10.47',
  );
  assert.equal(
    breakEvenPrice({ ...GERMAN, salePrice: '29.51' }, '0.19'),
    '19.99',
  );
});

test('there is no break-even price when the fees alone make a loss', () => {
  assert.equal(breakEvenPrice({ ...GERMAN, salePrice: '9.00' }, '0.19'), null);
});

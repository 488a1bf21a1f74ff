import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fakeAmazon } from '../../../dev/testing/sales/fakeAmazon.ts';
import { fetchFees, type FeeQuestion, type Fees } from './fees.ts';

const QUESTION: FeeQuestion = {
  asin: 'B0SAMPLE01',
  market: 'DE',
  salePrice: '29.99',
  localStock: true,
};
const FEES = { referralFee: '4.50', fulfilmentFee: '3.14', otherFees: '0.00' };

function fee(FeeType: string, Amount: number, tax = 0): object {
  return { FeeType, FinalFee: { Amount }, TaxAmount: { Amount: tax } };
}

const LINES = [
  fee('ReferralFee', 4.5),
  {
    ...fee('FBAFees', 3.14),
    IncludedFeeDetailList: [fee('FBAPickAndPack', 3.14)],
  },
];

function estimate(Amount: number, FeeDetailList: object[], id = '0'): object {
  return {
    Status: 'Success',
    FeesEstimateIdentifier: { SellerInputIdentifier: id },
    FeesEstimate: {
      TotalFeesEstimate: { Amount, CurrencyCode: 'EUR' },
      FeeDetailList,
    },
  };
}

function read(...results: object[]): Promise<(Fees | null)[]> {
  return fetchFees(
    fakeAmazon(() => results),
    results.map(() => QUESTION),
  );
}

test('a fee that is included in another is not added again', async () => {
  assert.deepEqual(await read(estimate(7.64, LINES)), [FEES]);
});

test('whatever the total holds beyond the two fees is other fees', async () => {
  assert.deepEqual(await read(estimate(8.65, LINES)), [
    { ...FEES, otherFees: '1.01' },
  ]);
});

test('estimated fees are net of VAT', async () => {
  const lines = [fee('ReferralFee', 5.36, 0.86), fee('FBAFees', 3.74, 0.6)];
  assert.deepEqual(await read(estimate(9.1, lines)), [FEES]);
});

test('an estimate with a fulfilment fee of 0 counts as none', async () => {
  const lines = [fee('ReferralFee', 4.5), fee('FBAFees', 0)];
  assert.deepEqual(await read(estimate(4.5, lines)), [null]);
});

test('a failed entry leaves its own question without fees, wherever it stands', async () => {
  const failed = { ...estimate(7.64, LINES, '1'), Status: 'ClientError' };
  assert.deepEqual(await read(failed, estimate(7.64, LINES)), [FEES, null]);
});

test('every question names its fulfilment programme', async () => {
  let sent = '';
  const amazon = fakeAmazon(({ body }) => {
    sent = JSON.stringify(body);
    return [];
  });
  await fetchFees(amazon, [QUESTION, { ...QUESTION, localStock: false }]);
  assert.deepEqual(sent.match(/FBA_\w+/g), ['FBA_CORE', 'FBA_EFN']);
});

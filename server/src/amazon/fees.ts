import { sumOf, toCents, type Market } from '@margenfox/contract';
import Big from 'big.js';
import { z } from 'zod';
import { listField } from './fields.ts';
import { MARKETPLACE_IDS } from './marketplaces.ts';
import type { AmazonClient } from './transport/client.ts';

export interface FeeQuestion {
  asin: string;
  market: Market;
  salePrice: string;
  localStock: boolean;
}

/** For one unit, net of VAT. */
export interface Fees {
  referralFee: string;
  fulfilmentFee: string;
  otherFees: string;
}

const moneySchema = z.object({
  Amount: z.number(),
  CurrencyCode: z.string().nullish(),
});

const feeSchema = z.object({
  FeeType: z.string(),
  FinalFee: moneySchema,
  TaxAmount: moneySchema.nullish(),
});

const resultSchema = z.object({
  Status: z.string(),
  FeesEstimateIdentifier: z
    .object({ SellerInputIdentifier: z.string().nullish() })
    .nullish(),
  FeesEstimate: z
    .object({
      TotalFeesEstimate: moneySchema.nullish(),
      FeeDetailList: listField(feeSchema),
    })
    .nullish(),
});

function netFee(fee: z.infer<typeof feeSchema>): Big {
  return Big(fee.FinalFee.Amount).minus(fee.TaxAmount?.Amount ?? 0);
}

function feesIn(result: z.infer<typeof resultSchema> | undefined): Fees | null {
  const total = result?.FeesEstimate?.TotalFeesEstimate;
  const details = result?.FeesEstimate?.FeeDetailList ?? [];
  const referral = details.find(fee => fee.FeeType === 'ReferralFee');
  // An estimate without its fulfilment fee would flatter, so it counts as none.
  const fulfilment = details.find(
    fee => fee.FeeType === 'FBAFees' && fee.FinalFee.Amount > 0,
  );
  if (
    result?.Status !== 'Success' ||
    total?.CurrencyCode !== 'EUR' ||
    !referral ||
    !fulfilment
  ) {
    return null;
  }

  const netTotal = Big(total.Amount).minus(
    sumOf(details.map(fee => fee.TaxAmount?.Amount ?? 0)),
  );
  return {
    referralFee: toCents(netFee(referral)),
    fulfilmentFee: toCents(netFee(fulfilment)),
    otherFees: toCents(
      netTotal.minus(netFee(referral)).minus(netFee(fulfilment)),
    ),
  };
}

/** One batch. The answers stand in the questions' order; null where Amazon has no estimate. */
export async function fetchFees(
  amazon: AmazonClient,
  questions: FeeQuestion[],
): Promise<(Fees | null)[]> {
  const results = await amazon.call({
    operation: 'getMyFeesEstimates',
    body: questions.map((question, index) => ({
      IdType: 'ASIN',
      IdValue: question.asin,
      FeesEstimateRequest: {
        Identifier: String(index),
        MarketplaceId: MARKETPLACE_IDS[question.market],
        IsAmazonFulfilled: true,
        OptionalFulfillmentProgram: question.localStock
          ? 'FBA_CORE'
          : 'FBA_EFN',
        PriceToEstimateFees: {
          ListingPrice: {
            CurrencyCode: 'EUR',
            Amount: Number(question.salePrice),
          },
        },
      },
    })),
    answer: z.array(resultSchema),
  });
  return questions.map((_question, index) =>
    feesIn(
      results.find(
        result =>
          result.FeesEstimateIdentifier?.SellerInputIdentifier ===
          String(index),
      ),
    ),
  );
}

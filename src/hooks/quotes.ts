import {
  feeQuoteSchema,
  type FeeQuote,
  type StockChoice,
  type VatChoice,
} from '@margenfox/contract';
import { useRead, useWrite, type Read, type Write } from './requests';

const WHILE_WAITING_MS = 2000;

/** The purchase price is no part of the request: the phone works out the profit itself. */
export function useFeeQuote(id: string | null): Read<FeeQuote> {
  return useRead('/fee-quote', feeQuoteSchema, {
    params: { id },
    enabled: id !== null,
    saved: false,
    pollMs: quote =>
      quote.markets.some(market => market.status === 'waiting') &&
      WHILE_WAITING_MS,
  });
}

export function useChooseStock(): Write<StockChoice> {
  return useWrite((api, choice: StockChoice) =>
    api.send('PUT', '/settings/stock', choice),
  );
}

export function useChooseVatRate(): Write<VatChoice> {
  return useWrite((api, choice: VatChoice) =>
    api.send('PUT', '/settings/vat-rate', choice),
  );
}

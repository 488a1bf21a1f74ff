export interface Rate {
  perSecond: number;
  burst: number;
}

interface Endpoint extends Rate {
  method: 'GET' | 'POST';
  path: string;
}

function get(path: string, perSecond: number, burst: number): Endpoint {
  return { method: 'GET', path, perSecond, burst };
}

function post(path: string, perSecond: number, burst: number): Endpoint {
  return { method: 'POST', path, perSecond, burst };
}

/** Every Selling Partner API call that we make, with its published limit per seller. */
export const OPERATIONS = {
  getMarketplaceParticipations: get(
    '/sellers/v1/marketplaceParticipations',
    0.016,
    15,
  ),
  searchOrders: get('/orders/2026-01-01/orders', 0.0056, 20),
  listTransactions: get('/finances/2024-06-19/transactions', 0.5, 10),
  searchCatalogItems: get('/catalog/2022-04-01/items', 2, 2),
  getItemOffersBatch: post('/batches/products/pricing/v0/itemOffers', 0.1, 1),
  getListingOffersBatch: post(
    '/batches/products/pricing/v0/listingOffers',
    0.5,
    1,
  ),
  getMyFeesEstimates: post('/products/fees/v0/feesEstimate', 0.5, 1),
  searchListingsItems: get('/listings/2021-08-01/items/:id', 5, 5),
  getInventorySummaries: get('/fba/inventory/v1/summaries', 2, 2),
  getShipments: get('/fba/inbound/v0/shipments', 2, 30),
  getShipmentItemsByShipmentId: get(
    '/fba/inbound/v0/shipments/:id/items',
    2,
    30,
  ),
  createReport: post('/reports/2021-06-30/reports', 0.0167, 15),
  getReport: get('/reports/2021-06-30/reports/:id', 2, 15),
  getReportDocument: get('/reports/2021-06-30/documents/:id', 0.0167, 15),
  listCases: post('/support/2025-02-01/cases', 0.1, 10),
  listContacts: get('/support/2025-02-01/cases/:id/contacts', 0.1, 10),
};

export type Operation = keyof typeof OPERATIONS;

/** How fast we may talk to Amazon. */
export interface Pace {
  rateOf(operation: Operation): Rate;
  reportPollMs: number;
  firstRetryMs: number;
}

export const PUBLISHED_PACE: Pace = {
  rateOf: operation => OPERATIONS[operation],
  reportPollMs: 10_000,
  firstRetryMs: 500,
};

const ROW = {
  'amazon-order-id': '302-0000001-0000001',
  'purchase-date': '2026-03-02T10:15:00+00:00',
  'last-updated-date': '2026-03-03T08:00:00+00:00',
  'order-status': 'Shipped',
  'fulfillment-channel': 'Amazon',
  'sales-channel': 'Amazon.de',
  'product-name': 'Milchaufschäumer',
  sku: 'FROTHER',
  asin: 'B0SAMPLE01',
  'item-status': 'Shipped',
  quantity: '1',
  currency: 'EUR',
  'item-price': '29.99',
  'item-tax': '4.79',
  'shipping-price': '',
  'shipping-tax': '',
  'gift-wrap-price': '',
  'gift-wrap-tax': '',
  'item-promotion-discount': '',
  'ship-promotion-discount': '',
  'ship-city': 'Kassel',
  'ship-postal-code': '34117',
  'is-business-order': 'false',
};

export type ReportRow = Partial<typeof ROW>;

/** A made-up all-orders report. Unless said otherwise, a row is one unit shipped in DE for 29.99. */
export function ordersReport(...rows: ReportRow[]): string {
  const lines = [
    Object.keys(ROW),
    ...rows.map(row => Object.values({ ...ROW, ...row })),
  ];
  return lines.map(cells => `${cells.join('\t')}\n`).join('');
}

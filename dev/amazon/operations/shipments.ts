import { paged, type Call } from '../call.ts';
import { found, listingOf } from '../world.ts';

export function getShipments({ seller, query }: Call): unknown {
  const { items, nextToken } = paged(seller.shipments, query.NextToken, 50);
  const ShipFromAddress = {
    Name: seller.name,
    AddressLine1: 'Lagerweg 1',
    City: 'Kassel',
    StateOrProvinceCode: 'HE',
    PostalCode: '34117',
    CountryCode: 'DE',
  };
  return {
    payload: {
      NextToken: nextToken,
      ShipmentData: items.map(shipment => ({
        ShipmentId: shipment.id,
        ShipmentStatus: 'CLOSED',
        AreCasesRequired: false,
        ShipFromAddress,
      })),
    },
  };
}

export function getShipmentItemsByShipmentId({ seller, id }: Call): unknown {
  const shipment = found(
    seller.shipments.find(candidate => candidate.id === id),
    `shipment ${id}`,
  );
  return {
    payload: {
      ItemData: shipment.items.map(item => ({
        ShipmentId: id,
        SellerSKU: item.sku,
        FulfillmentNetworkSKU: listingOf(seller, item.sku).fnsku,
        QuantityShipped: item.shipped,
        QuantityReceived: item.received,
      })),
    },
  };
}

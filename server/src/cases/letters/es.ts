import type { Phrases } from './phrases.ts';

export const es: Phrases = {
  language: 'es',
  subject: 'Solicitud de reembolso',
  greeting: 'Buenos días:',
  whatHappened: {
    notReturned:
      'El cliente recibió un reembolso o un reemplazo por el siguiente pedido. Según sus informes, la mercancía no ha vuelto a mi inventario apto para la venta ni se me ha reembolsado.',
    returnedDamaged:
      'Según su informe de devoluciones, la mercancía del siguiente pedido volvió dañada por Amazon o por el transportista. En sus informes no consta ningún reembolso.',
    lostInWarehouse:
      'Según su libro de inventario, la siguiente mercancía se perdió en el centro logístico. En sus informes no consta que se haya encontrado ni reembolsado.',
    damagedInWarehouse:
      'Según su libro de inventario, la siguiente mercancía se dañó en el centro logístico. En sus informes no consta ningún reembolso.',
    damagedUnsellable:
      'Según su libro de inventario, la siguiente mercancía, que ya no era apta para la venta, se dañó en el centro logístico.',
    inboundShortage:
      'Del siguiente envío se recibieron menos unidades de las que envié.',
  },
  labels: {
    order: 'Número de pedido',
    units: 'Unidades',
    refundedOn: 'Reembolso al cliente',
    replacedOn: 'Envío de reemplazo',
    recordedOn: 'Fecha de registro',
    references: 'Número de referencia',
    unitCost: 'Precio de compra por unidad, sin IVA',
    purchase: 'Compra',
    ourReference: 'Nuestra referencia',
  },
  askForPayout: amount =>
    `Les ruego que reembolsen ${amount} (precio de venta neto menos las tarifas).`,
  askForCost: amount =>
    `Les ruego que reembolsen ${amount} (precio de compra, sin IVA).`,
  askWithoutAmount:
    'Les ruego que reembolsen la mercancía según la política de reembolsos de Logística de Amazon.',
  factsFollow:
    'En respuesta a su pregunta, estos son los datos de que dispongo.',
  askForRest: (paid, rest) =>
    `Han reembolsado ${paid}. Les ruego que revisen el importe y abonen los ${rest} restantes.`,
  closing: 'Gracias y un saludo',
};

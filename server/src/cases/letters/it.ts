import type { Phrases } from './phrases.ts';

export const it: Phrases = {
  language: 'it',
  subject: 'Richiesta di rimborso',
  greeting: 'Buongiorno,',
  whatHappened: {
    notReturned:
      'per il seguente ordine il cliente ha ricevuto un rimborso o una sostituzione. Secondo i vostri report, la merce non è rientrata nel mio inventario vendibile né mi è stata rimborsata.',
    returnedDamaged:
      'secondo il vostro report sui resi, la merce del seguente ordine è rientrata danneggiata da Amazon o dal corriere. Nei vostri report non risulta alcun rimborso.',
    lostInWarehouse:
      'secondo il vostro registro di inventario, la seguente merce è andata smarrita nel centro logistico. Nei vostri report non risulta né ritrovata né rimborsata.',
    damagedInWarehouse:
      'secondo il vostro registro di inventario, la seguente merce è stata danneggiata nel centro logistico. Nei vostri report non risulta alcun rimborso.',
    damagedUnsellable:
      'secondo il vostro registro di inventario, la seguente merce, già invendibile, è stata danneggiata nel centro logistico.',
    inboundShortage:
      'della seguente spedizione risultano ricevute meno unità di quelle che ho inviato.',
  },
  labels: {
    order: 'Numero dell’ordine',
    units: 'Unità',
    refundedOn: 'Rimborso al cliente',
    replacedOn: 'Spedizione sostitutiva',
    recordedOn: 'Data di registrazione',
    references: 'Numero di riferimento',
    unitCost: 'Prezzo di acquisto unitario, IVA esclusa',
    purchase: 'Acquisto',
    ourReference: 'Nostro riferimento',
  },
  askForPayout: amount =>
    `Vi chiedo di rimborsare ${amount} (prezzo di vendita netto meno le commissioni).`,
  askForCost: amount =>
    `Vi chiedo di rimborsare ${amount} (prezzo di acquisto, IVA esclusa).`,
  askWithoutAmount:
    'Vi chiedo di rimborsare la merce secondo la politica sui rimborsi di Logistica di Amazon.',
  factsFollow: 'in risposta alla vostra domanda, ecco i dati in mio possesso.',
  askForRest: (paid, rest) =>
    `Avete rimborsato ${paid}. Vi chiedo di riesaminare l’importo e di versare i ${rest} mancanti.`,
  closing: 'Grazie e cordiali saluti',
};

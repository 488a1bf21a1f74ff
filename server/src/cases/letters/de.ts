import type { Phrases } from './phrases.ts';

export const de: Phrases = {
  language: 'de',
  subject: 'Antrag auf Erstattung',
  greeting: 'Guten Tag,',
  whatHappened: {
    notReturned:
      'für die folgende Bestellung wurde dem Kunden eine Erstattung oder ein Ersatz gewährt. Laut Ihren Berichten ist die Ware weder in meinen verkaufbaren Bestand zurückgelangt noch wurde sie mir erstattet.',
    returnedDamaged:
      'die Ware aus der folgenden Bestellung kam laut Ihrem Rücksendungsbericht durch Amazon oder den Transportdienst beschädigt zurück. Eine Erstattung dafür weisen Ihre Berichte nicht aus.',
    lostInWarehouse:
      'die folgende Ware ist laut Ihrem Lagerbestandsbuch im Logistikzentrum verloren gegangen. Ihre Berichte weisen weder einen Fund noch eine Erstattung aus.',
    damagedInWarehouse:
      'die folgende Ware wurde laut Ihrem Lagerbestandsbuch im Logistikzentrum beschädigt. Eine Erstattung dafür weisen Ihre Berichte nicht aus.',
    damagedUnsellable:
      'die folgende, bereits unverkäufliche Ware wurde laut Ihrem Lagerbestandsbuch im Logistikzentrum beschädigt.',
    inboundShortage:
      'aus der folgenden Sendung wurden weniger Einheiten vereinnahmt, als ich versandt habe.',
  },
  labels: {
    order: 'Bestellnummer',
    units: 'Einheiten',
    refundedOn: 'Erstattung an den Kunden',
    replacedOn: 'Ersatzlieferung',
    recordedOn: 'Gebucht am',
    references: 'Referenznummer',
    unitCost: 'Einkaufspreis je Einheit, netto',
    purchase: 'Einkauf',
    ourReference: 'Unser Zeichen',
  },
  askForPayout: amount =>
    `Bitte erstatten Sie ${amount} (Nettoverkaufspreis abzüglich Gebühren).`,
  askForCost: amount => `Bitte erstatten Sie ${amount} (Einkaufspreis, netto).`,
  askWithoutAmount:
    'Bitte erstatten Sie die Ware gemäß der Erstattungsrichtlinie für Versand durch Amazon.',
  factsFollow: 'zu Ihrer Rückfrage hier die Angaben aus meinen Unterlagen.',
  askForRest: (paid, rest) =>
    `Sie haben ${paid} erstattet. Bitte prüfen Sie den Betrag erneut und erstatten Sie die fehlenden ${rest}.`,
  closing: 'Vielen Dank und freundliche Grüße',
};

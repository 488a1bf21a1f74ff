import type { Phrases } from './phrases.ts';

export const fr: Phrases = {
  language: 'fr',
  subject: 'Demande de remboursement',
  greeting: 'Bonjour,',
  whatHappened: {
    notReturned:
      'Le client a obtenu un remboursement ou un remplacement pour la commande suivante. Selon vos rapports, la marchandise n’est pas revenue dans mon stock vendable et ne m’a pas été remboursée.',
    returnedDamaged:
      'Selon votre rapport sur les retours, la marchandise de la commande suivante est revenue endommagée par Amazon ou par le transporteur. Vos rapports n’indiquent aucun remboursement.',
    lostInWarehouse:
      'Selon votre registre de stock, la marchandise suivante a été perdue dans le centre de distribution. D’après vos rapports, elle n’a été ni retrouvée ni remboursée.',
    damagedInWarehouse:
      'Selon votre registre de stock, la marchandise suivante a été endommagée dans le centre de distribution. Vos rapports n’indiquent aucun remboursement.',
    damagedUnsellable:
      'Selon votre registre de stock, la marchandise suivante, déjà invendable, a été endommagée dans le centre de distribution.',
    inboundShortage:
      'Pour l’expédition suivante, vous avez réceptionné moins d’unités que je n’en ai envoyé.',
  },
  labels: {
    order: 'Numéro de commande',
    units: 'Unités',
    refundedOn: 'Remboursement du client',
    replacedOn: 'Envoi de remplacement',
    recordedOn: 'Enregistré le',
    references: 'Numéro de référence',
    unitCost: 'Prix d’achat unitaire HT',
    purchase: 'Achat',
    ourReference: 'Notre référence',
  },
  askForPayout: amount =>
    `Merci de me rembourser ${amount} (prix de vente HT moins les frais).`,
  askForCost: amount => `Merci de me rembourser ${amount} (prix d’achat HT).`,
  askWithoutAmount:
    'Merci de me rembourser cette marchandise selon la politique de remboursement Expédié par Amazon.',
  factsFollow:
    'En réponse à votre question, voici les informations dont je dispose.',
  askForRest: (paid, rest) =>
    `Vous avez remboursé ${paid}. Merci de réexaminer ce montant et de verser les ${rest} manquants.`,
  closing: 'Merci d’avance et cordialement',
};

export const claims = {
  losses: {
    types: {
      notReturned: 'Nie zurückgekommen',
      returnedDamaged: 'Von Amazon oder Zusteller beschädigt',
      lostInWarehouse: 'Im Lager verloren',
      damagedInWarehouse: 'Im Lager beschädigt',
      damagedUnsellable: 'Unverkäufliche Ware beschädigt',
      inboundShortage: 'Fehlmenge beim Eingang',
    },
    windows: {
      early: 'Möglich ab {{day}}',
      open: 'Frist: {{day}}',
      closed: 'Verfallen am {{day}}',
    },
    claimableNow: 'Jetzt einforderbar',
    returnsTotal_one: 'Erwartete Zahlung für 1 Retoure',
    returnsTotal_other: 'Erwartete Zahlung für {{count}} Retouren',
    findingsTotal_one: '1 Fund, zu deinem Einkaufspreis',
    findingsTotal_other: '{{count}} Funde, zu deinen Einkaufspreisen',
    withoutAmount: '{{count}} ohne bekannten Betrag',
    notChecked: 'Noch nicht geprüft',
    notCheckedText:
      'Wir warten auf Amazons Berichte. Das kann einen Tag dauern.',
    stale:
      'Amazons Berichte wurden zuletzt am {{time}} gelesen. Bis sie wieder aktuell sind, wird nichts gesendet.',
    onlyPrepared:
      'Anträge werden für dich vorbereitet, nicht eröffnet: Du reichst sie in Seller Central ein.',
    estimatedAmount: 'Geschätzter Betrag',
    missedAmount: 'Nicht mehr einforderbar',
    noPrice: 'Der Einkaufspreis fehlt, daher ist dieser Betrag unbekannt.',
    addPrice: 'Einkaufspreis erfassen',
    createCase: 'Fall erstellen',
    viewCase: 'Fall ansehen',
    caseCreated: 'Fall erstellt. Du findest ihn unter „Offen“.',
    draftCreated: 'Entwurf erstellt. Er kann ab {{day}} eingereicht werden.',
    approve: 'Freigeben',
    openNow: 'Jetzt eröffnen',
    limitReached: 'Das Tageslimit ist erreicht. Der Fund bleibt freigegeben.',
    approvedOpensLater:
      'Freigegeben. Wird eröffnet, sobald das Tageslimit es zulässt.',
    approvedOpenYourself:
      'Freigegeben, aber vom Tageslimit zurückgehalten. Eröffne den Fall, sobald das Limit es zulässt.',
    manualOnly: 'Nur manuell',
    inboundSteps:
      '1. Öffne in Seller Central die Sendung {{references}}.\n2. Beantrage die Suche nach den fehlenden Einheiten der FNSKU {{fnsku}}.\n3. Lade Rechnung und Zustellnachweis hoch.\n4. Trage die Fallnummer hier unter „Schon eingereicht“ ein.',
    ledgerSteps:
      '1. Eröffne in Seller Central einen Fall zu im Lager beschädigter Ware.\n2. Nenne die FNSKU {{fnsku}}, die Referenz {{references}} und das Datum {{day}}.\n3. Trage die Fallnummer hier unter „Schon eingereicht“ ein.',
    alreadyFiled: 'Schon eingereicht',
    dismiss: 'Verwerfen',
    dismissed: 'Verworfen',
    needsNetwork: 'Offline nicht möglich: Jeder Antrag wird erst geprüft.',
    noReturns: 'Keine offenen Retouren',
    noReturnsText:
      'Eine Rückzahlung erscheint hier, solange die Ware nicht zurück ist.',
    noFindings: 'Nichts gefunden',
    noFindingsText:
      'Wir prüfen Amazons Buchungen täglich auf verlorene und beschädigte Ware.',
  },
  cases: {
    case: 'Fall',
    segments: {
      found: 'Gefunden',
      open: 'Offen',
      resolved: 'Erledigt',
      returns: 'Retouren',
    },
    none: {
      open: 'Keine offenen Fälle',
      resolved: 'Noch keine erledigten Fälle',
    },
    noneText: {
      open: 'Gib einen Fund frei oder erstelle einen Fall aus einer Retoure.',
      resolved:
        'Ein Fall erscheint hier, sobald er bezahlt oder geschlossen ist.',
    },
    recovered: 'Insgesamt zurückgeholt',
    states: {
      draft: 'Entwurf',
      opened: 'Eröffnet',
      awaitingReply: 'Antwort nötig',
      answered: 'Beantwortet',
      reimbursed: 'Erstattet',
      rejected: 'Abgelehnt',
      closed: 'Geschlossen',
    },
    standings: {
      waitsForWindow: 'Wartet auf den Beginn der Antragsfrist am {{day}}.',
      waitsForReports: 'Wartet auf aktuelle Berichte von Amazon.',
      waitsForDesk: 'Wartet darauf, dass unser Team bei Amazon einreicht.',
      waitsForAmazon: 'Wartet auf Amazons Antwort.',
      sellerToFile: 'Der Antrag ist fertig. Reiche ihn in Seller Central ein.',
      sellerToAnswer: 'Amazon braucht eine Antwort von dir.',
      sellerToSend: 'Die Nachricht ist fertig. Sende sie in Seller Central.',
      followInSellerCentral:
        'Amazons Antworten stehen in Seller Central. Zahlungen erscheinen weiter hier.',
      paid: 'Amazon hat eine Erstattung geleistet.',
      resolvedUnpaid:
        'Amazon hat den Fall geschlossen. Eine Zahlung kann fünf Tage brauchen, bis sie erscheint.',
      refused: 'Amazon hat den Fall ohne Zahlung geschlossen.',
      nothingOwed:
        'Es steht nichts mehr aus: Die Ware ist zurück oder wurde erstattet.',
      expired: 'Die Frist ist vor dem Einreichen abgelaufen.',
      closedBySeller: 'Du hast diesen Fall geschlossen.',
    },
    order: 'Bestellung',
    claimed: 'Gefordert, zum Einkaufspreis',
    expectedPayout: 'Erwartete Zahlung',
    reimbursed: 'Erstattet',
    inKind: 'Durch Ware ersetzt',
    tooLow: 'Zu niedrig',
    tooLowText: 'Amazon hat weniger als 95 % deines Einkaufspreises gezahlt.',
    amazonDecides: 'Über jede Erstattung entscheidet Amazon.',
    returnAmounts:
      'Der Antrag verlangt die erwartete Zahlung: Nettoverkaufspreis abzüglich Gebühren. Amazon entscheidet.',
    shortfall: '{{amount}} weniger als beantragt',
    askForRest: 'Rest nachfordern',
    timeline: 'Verlauf',
    authors: {
      seller: 'Du',
      service: 'Margenfox',
      marketplace: 'Amazon',
    },
    notSent: 'Noch nicht gesendet',
    amazonAsks: 'Amazon fragt',
    yourAnswer: 'Deine Antwort',
    sendAnswer: 'Antwort einreichen',
    copyAndOpen: 'Kopieren und Seller Central öffnen',
    markSent: 'Ich habe sie gesendet',
    openInSellerCentral: 'In Seller Central öffnen',
    number: 'Fallnummer',
    enterNumber: 'Fallnummer eintragen',
    changeNumber: 'Fallnummer korrigieren',
    numberHelp:
      'Amazon zeigt sie nach dem Einreichen an. Ab dann verfolgen wir den Fall.',
    numberForm: 'Eine Fallnummer hat 8 bis 15 Ziffern.',
    close: {
      label: 'Fall nicht weiter verfolgen',
      question: 'Fall nicht weiter verfolgen?',
      text: 'Dazu wird nichts mehr an Amazon gesendet.',
      confirm: 'Fall schließen',
    },
  },
};

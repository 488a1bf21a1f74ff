export const settings = {
  automation: {
    title: 'Automatik',
    autoOpen: 'Funde automatisch freigeben',
    autoOpenText:
      'Margenfox erstellt die Fälle, die nächste Frist zuerst, und beantwortet Amazons erste Rückfrage mit deinen erfassten Daten.',
    limit: 'Fälle pro Tag, höchstens',
    limitRange: 'Gib eine Zahl von 0 bis {{max}} ein.',
    usedToday: 'Heute genutzt',
    usedOf: '{{used}} von {{limit}}',
    limitText:
      'Der Zähler beginnt um Mitternacht neu. Fälle aus Retouren zählen nicht mit. Viele Anträge in kurzer Zeit sieht Amazon ungern.',
  },
  notifications: {
    title: 'Mitteilungen',
    types: {
      newSale: 'Neuer Verkauf',
      caseReply: 'Antwort in einem Fall',
      reimbursed: 'Erstattung erhalten',
      tooLow: 'Erstattung zu niedrig',
      dailySummary: 'Tagesbilanz ab 22 Uhr',
    },
    notAllowed:
      'Dieses Telefon ist nicht für Mitteilungen eingerichtet. Erlaube sie in den Einstellungen und starte die App neu.',
    timeZone: 'Zeitzone',
    searchZone: 'Stadt oder Region',
    noZone: 'Versuche die nächste Großstadt in englischer Schreibweise.',
    footnote:
      'Mitteilungen kommen, solange die App offen ist und wenn du sie wieder öffnest. Die Zeitzone bestimmt auch die Tage deiner Zahlen und des Tageslimits.',
  },
  subscription: {
    title: 'Abo',
    yourPlan: 'Dein Tarif',
    none: 'Keiner',
    plans: {
      monthly: 'Monatlich',
      yearly: 'Jährlich',
    },
    planTexts: {
      monthly: 'Verlängert sich jeden Monat',
      yearly: 'Verlängert sich jedes Jahr',
    },
    storeText:
      'Dein App-Store zeigt den Preis vor dem Bestätigen. Dort kannst du auch kündigen.',
    subscribe: 'Abonnieren',
    restore: 'Käufe wiederherstellen',
    purchased: 'Dein Tarif ist aktiv.',
    pending:
      'Die Zahlung steht aus. Dein Tarif wechselt, sobald der Store sie bestätigt.',
    failed: 'Der Store meldet ein Problem. Dein Tarif bleibt unverändert.',
    restored: 'Dein Tarif ist wiederhergestellt.',
    nothingToRestore: 'Der Store kennt kein Abo.',
  },
};

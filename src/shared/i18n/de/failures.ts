export const failures = {
  failure: {
    unexpected: 'Das hat nicht geklappt. Bitte versuche es noch einmal.',
    noAnswer: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung.',
    serverFault: 'Der Server hatte ein Problem.',
    amazonUnavailable: 'Amazon antwortet gerade nicht.',
    invalidRequest: 'Der Server hat diese Eingaben nicht angenommen.',
    notFound: 'Das gibt es nicht mehr.',
    tooManyRequests: 'Zu viele Versuche. Bitte warte eine Viertelstunde.',
    wrongCredentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
    identityRefused:
      'Die Anmeldung ließ sich nicht bestätigen. Bitte versuche es noch einmal.',
    identityTaken: 'Diese Anmeldung gehört schon zu einem anderen Konto.',
    noAccount:
      'Zu dieser Anmeldung gehört kein Konto. Melde dich mit deinem Passwort an und verknüpfe sie unter „Mehr“.',
    accessTokenRefused:
      'Der Server hat deine Sitzung nicht angenommen. Bitte versuche es noch einmal.',
    sessionEnded:
      'Deine Sitzung ist abgelaufen oder wurde auf einem anderen Gerät beendet. Bitte melde dich erneut an.',
    noSellerAccount: 'Es ist kein Verkäuferkonto verknüpft.',
    invalidIdentifier: 'Das ist keine gültige ASIN oder EAN.',
    productNotFound: 'Produkt nicht gefunden.',
    caseExists: 'Dafür gibt es schon einen Fall.',
    manualOnly: 'Dieser Fall lässt sich nur von Hand eröffnen.',
    nothingOwed: 'Dafür schuldet Amazon nichts mehr.',
    windowClosed: 'Das liegt außerhalb der Antragsfrist.',
    reportsStale:
      'Amazons Berichte sind älter als ein Tag. Bitte warte den nächsten Abgleich ab.',
    notPossibleNow:
      'Der Fall hat sich inzwischen geändert, daher geht das nicht mehr.',
    creditNote: 'Das ist eine Gutschrift, kein Einkauf.',
    otherCurrency: 'Dieser Beleg lautet nicht auf Euro.',
    unsupportedXml:
      'Dieses XML ist weder eine CII- noch eine UBL-Rechnung. Versuche es mit dem PDF.',
    unsupportedFile:
      'Diese Datei ist kein PDF, keine E-Rechnung und kein Foto.',
    lockedFile: 'Diese Datei ist mit einem Passwort geschützt.',
    brokenFile: 'Diese Datei ist beschädigt.',
    noLines: 'Es ließ sich keine Position mit Preis lesen.',
    severalInvoices: 'Das enthält mehrere Rechnungen. Importiere sie einzeln.',
    fileTooLarge: 'Das ist größer als 20 MB.',
    tooManyPages: 'Diese Datei hat mehr als 50 Seiten.',
    tooManyPixels: 'Dieses Bild hat mehr als 50 Megapixel.',
    nestedTooDeep: 'Dieses Dokument ist zu tief verschachtelt.',
  },
  faults: {
    identifierForm:
      'Gib eine ASIN mit 10 Zeichen oder eine EAN mit 8 oder 13 Ziffern ein.',
    checkDigit:
      'Die Prüfziffer dieser EAN stimmt nicht. Vergleiche sie mit dem Barcode.',
    notAnAmount: 'Gib einen Betrag ein, etwa 14,99.',
    ambiguousAmount:
      'Tausender oder Nachkommastellen? Lass das Trennzeichen weg oder gib zwei oder vier Nachkommastellen an.',
    tooManyDecimals: 'Gib höchstens vier Nachkommastellen an.',
    amountTooLarge: 'Dieser Betrag ist zu groß.',
    quantity: 'Gib eine ganze Zahl von 1 bis 1.000.000 ein.',
    vatRate: 'Wähle den Steuersatz und prüfe, ob der Preis netto ist.',
    replaces: 'Gib an, ob du diese Ware schon erfasst hast.',
    countedIn: 'Gib an, ob du Stücke oder Packungen gezählt hast.',
  },
};

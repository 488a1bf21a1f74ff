export const de = {
  independence:
    'Margenfox ist ein unabhängiger Dienst und steht in keiner Verbindung zu Amazon.',
  email: 'E-Mail-Adresse',
  password: 'Passwort',
  invalidEmail: 'Das ist keine gültige E-Mail-Adresse.',
  tooMany: {
    title: 'Zu viele Versuche',
    text: 'Bitte versuche es später noch einmal.',
  },
  failed: {
    title: 'Das hat nicht geklappt',
    text: 'Bitte prüfe den Link und versuche es noch einmal.',
  },

  signUp: {
    title: 'Konto erstellen',
    text: 'Wir schicken dir einen Link, mit dem du dein Passwort festlegst.',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    text: 'Wir schicken dir einen Link, mit dem du ein neues Passwort festlegst.',
  },
  sendLink: 'Link senden',
  linkSent: (email: string) => ({
    title: 'Schau in dein Postfach',
    text: `Der Link ist unterwegs an ${email}. Er gilt eine Stunde.`,
  }),
  mail: (url: string) => ({
    subject: 'Dein Passwort für Margenfox',
    text: `Mit diesem Link legst du dein Passwort für Margenfox fest:\n\n${url}\n\nEr gilt eine Stunde und nur einmal. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n`,
  }),
  setPassword: (email: string) => ({
    title: 'Passwort festlegen',
    text: `Für ${email}. Angemeldete Geräte werden dabei abgemeldet, Apple und Google getrennt.`,
  }),
  newPassword: (length: number) =>
    `Neues Passwort (mindestens ${length} Zeichen)`,
  passwordLength: (min: number, max: number) =>
    `Das Passwort braucht ${min} bis ${max} Zeichen.`,
  savePassword: 'Passwort speichern',
  linkUsed: {
    title: 'Dieser Link gilt nicht mehr',
    text: 'Er ist abgelaufen oder wurde schon benutzt.',
  },
  newLink: 'Neuen Link anfordern',
  passwordSaved: {
    title: 'Passwort gespeichert',
    text: 'Du kannst dich jetzt in der App anmelden.',
  },

  connect: {
    title: 'Amazon verbinden',
    text: 'Melde dich zuerst mit deinem Margenfox-Konto an.',
  },
  signIn: 'Anmelden',
  forgotPassword: 'Passwort vergessen?',
  wrongCredentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
  consent: {
    title: 'Amazon verbinden',
    text: 'In Seller Central erlaubst du Margenfox, deine Verkäufe, Gebühren und Bestände zu lesen. Dein Amazon-Passwort sehen wir nicht.',
  },
  toAmazon: 'Weiter zu Amazon',
  tryAgain: 'Noch einmal versuchen',
  outcomes: {
    connected: {
      title: 'Amazon ist verbunden',
      text: 'Wir lesen jetzt deine Verkäufe, die neuesten zuerst. Du kannst zur App zurückkehren.',
    },
    takenByOtherAccount: {
      title: 'Schon verbunden',
      text: 'Dieses Verkäuferkonto gehört zu einem anderen Margenfox-Konto.',
    },
    otherSellerId: {
      title: 'Anderes Verkäuferkonto',
      text: 'Melde dich bei Amazon mit dem Verkäuferkonto an, das bisher verbunden war.',
    },
    noMarkets: {
      title: 'Kein passender Marktplatz',
      text: 'Dieses Verkäuferkonto verkauft weder in Deutschland noch in Frankreich, Italien oder Spanien.',
    },
    consentFailed: {
      title: 'Nicht verbunden',
      text: 'Amazons Freigabe fehlt oder ist abgelaufen.',
    },
  },

  desk: {
    toFile: {
      title: 'Bitte einreichen',
      text: 'Reiche diesen Text im Seller Central des Verkäufers ein.',
    },
    filed: {
      title: 'Bereits eingereicht',
      text: 'Hier ist nichts mehr zu tun.',
    },
    notToFile: {
      title: 'Nicht einreichen',
      text: 'Dieser Text ist derzeit nicht einzureichen. Ändert sich das, kommt eine neue E-Mail.',
    },
    seller: 'Verkäufer',
    subject: 'Betreff',
    body: 'Text',
    caseNumber: 'Fallnummer',
    invalidCaseNumber: 'Eine Fallnummer hat 8 bis 15 Ziffern.',
    open: 'Seller Central öffnen',
    done: 'Als eingereicht speichern',
  },
};

export type Texts = typeof de;

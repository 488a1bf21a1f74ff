export const account = {
  access: {
    tagline: 'Was von jedem Verkauf bleibt',
    email: 'E-Mail-Adresse',
    emailForm: 'Gib deine E-Mail-Adresse ein.',
    password: 'Passwort',
    passwordMissing: 'Gib dein Passwort ein.',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    signIn: 'Anmelden',
    forgotPassword: 'Passwort vergessen?',
    or: 'oder',
    continueWith: 'Weiter mit {{provider}}',
    providers: {
      apple: 'Apple',
      google: 'Google',
      password: 'Passwort',
    },
    accountRequired: 'Du brauchst ein bestehendes Margenfox-Konto.',
    signUp: 'Im Web registrieren',
    independence:
      'Margenfox ist ein unabhängiger Dienst und steht in keiner Verbindung zu Amazon.',
    noSeller: 'Kein Verkäuferkonto verknüpft',
    noSellerText:
      'Du bist als {{email}} angemeldet. Verbinde dein Amazon-Verkäuferkonto im Web und komm dann zurück.',
    connectOnWeb: 'Im Web verbinden',
    checkAgain: 'Erneut prüfen',
    writesWaiting_one:
      'Eine Änderung an deinen Einkäufen ist noch nicht auf dem Server und geht verloren.',
    writesWaiting_other:
      '{{count}} Änderungen an deinen Einkäufen sind noch nicht auf dem Server und gehen verloren.',
    signOut: {
      label: 'Abmelden',
      question: 'Abmelden?',
      text: 'Deine gespeicherten Zahlen werden von diesem Telefon entfernt.',
      confirm: 'Ja, abmelden',
    },
    signOutEverywhere: {
      label: 'Überall abmelden',
      question: 'Überall abmelden?',
      text: 'Das meldet alle deine Geräte ab, auch ein verlorenes.',
      confirm: 'Ja, überall',
    },
    deleteAccount: {
      label: 'Konto löschen',
      question: 'Dein Konto löschen?',
      text: 'Alle deine Einkäufe, Zahlen und Fälle bei Margenfox werden endgültig gelöscht. Dein Amazon-Konto bleibt, wie es ist.',
      confirm: 'Endgültig löschen',
    },
  },
  sync: {
    running:
      'Der erste Abgleich mit Amazon läuft noch, die neuesten Verkäufe zuerst.',
    failing:
      'Der Abgleich mit Amazon ist gestört, daher können Zahlen veraltet sein.',
    disconnected:
      'Die Verbindung zu Amazon ist getrennt, daher sind die Zahlen veraltet.',
    lastGood: 'Letzter erfolgreicher Abgleich: {{time}}',
    reconnect: 'Amazon neu verbinden',
    states: {
      ok: 'Mit Amazon abgeglichen',
      syncing: 'Erster Abgleich läuft',
      error: 'Abgleich gestört',
    },
  },
  more: {
    signedInWith: 'Angemeldet mit {{method}}',
    marketplaces: 'Verbundene Marktplätze',
    writesWaiting_one: '1 Änderung noch nicht auf dem Server',
    writesWaiting_other: '{{count}} Änderungen noch nicht auf dem Server',
    display: 'Darstellung',
    language: 'Sprache',
    languages: {
      system: 'System',
      de: 'Deutsch',
      en: 'English',
    },
    theme: 'Design',
    themes: {
      system: 'System',
      light: 'Hell',
      dark: 'Dunkel',
    },
    signInMethods: 'Anmeldearten',
    link: '{{provider}} verknüpfen',
    linked: '{{provider}} ist verknüpft',
  },
};

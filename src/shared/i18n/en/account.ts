export const account = {
  access: {
    tagline: 'What is left of every sale',
    email: 'E-mail address',
    emailForm: 'Enter your e-mail address.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    forgotPassword: 'Forgot your password?',
    or: 'or',
    continueWith: 'Continue with {{provider}}',
    providers: {
      apple: 'Apple',
      google: 'Google',
      password: 'password',
    },
    accountRequired: 'An existing Margenfox account is required.',
    signUp: 'Create one on the web',
    independence:
      'Margenfox is an independent service and is not affiliated with Amazon.',
    noSeller: 'No seller account linked',
    noSellerText:
      'You are signed in as {{email}}. Connect your Amazon seller account on the web, then come back.',
    connectOnWeb: 'Connect on the web',
    checkAgain: 'Check again',
    writesWaiting_one:
      'One change to your purchases has not reached the server and will be lost.',
    writesWaiting_other:
      '{{count}} changes to your purchases have not reached the server and will be lost.',
    signOut: {
      label: 'Sign out',
      question: 'Sign out?',
      text: 'Your saved figures are removed from this phone.',
      confirm: 'Yes, sign out',
    },
    signOutEverywhere: {
      label: 'Sign out everywhere',
      question: 'Sign out everywhere?',
      text: 'This signs out all your devices, a lost one too.',
      confirm: 'Yes, everywhere',
    },
    deleteAccount: {
      label: 'Delete account',
      question: 'Delete your account?',
      text: 'All your purchases, figures and cases at Margenfox are deleted for good. Your Amazon account stays as it is.',
      confirm: 'Delete for good',
    },
  },
  sync: {
    running: 'The first sync with Amazon is still running, newest sales first.',
    failing: 'The sync with Amazon is failing, so figures may be out of date.',
    disconnected:
      'The connection to Amazon has ended, so figures are out of date.',
    lastGood: 'Last good sync: {{time}}',
    reconnect: 'Reconnect Amazon',
    states: {
      ok: 'In sync with Amazon',
      syncing: 'First sync running',
      error: 'Sync is failing',
    },
  },
  more: {
    signedInWith: 'Signed in with {{method}}',
    marketplaces: 'Marketplaces connected',
    writesWaiting_one: '1 change not on the server yet',
    writesWaiting_other: '{{count}} changes not on the server yet',
    display: 'Display',
    language: 'Language',
    languages: {
      system: 'System',
      de: 'Deutsch',
      en: 'English',
    },
    theme: 'Theme',
    themes: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    signInMethods: 'Ways to sign in',
    link: 'Link {{provider}}',
    linked: '{{provider}} is linked',
  },
};

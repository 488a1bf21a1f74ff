import type { Texts } from './de.ts';

export const en: Texts = {
  independence:
    'Margenfox is an independent service and is not affiliated with Amazon.',
  email: 'E-mail address',
  password: 'Password',
  invalidEmail: 'That is not a valid e-mail address.',
  tooMany: { title: 'Too many attempts', text: 'Please try again later.' },
  failed: {
    title: 'That did not work',
    text: 'Please check the link and try again.',
  },

  signUp: {
    title: 'Create an account',
    text: 'We will send you a link with which you set your password.',
  },
  reset: {
    title: 'Reset your password',
    text: 'We will send you a link with which you set a new password.',
  },
  sendLink: 'Send link',
  linkSent: email => ({
    title: 'Check your inbox',
    text: `The link is on its way to ${email}. It is valid for an hour.`,
  }),
  mail: url => ({
    subject: 'Your password for Margenfox',
    text: `Set your password for Margenfox with this link:\n\n${url}\n\nIt works once, within an hour. If you did not ask for it, you can ignore this e-mail.\n`,
  }),
  setPassword: email => ({
    title: 'Set your password',
    text: `For ${email}. Devices that are signed in will be signed out, and Apple and Google unlinked.`,
  }),
  newPassword: length => `New password (at least ${length} characters)`,
  passwordLength: (min, max) =>
    `The password needs ${min} to ${max} characters.`,
  savePassword: 'Save password',
  linkUsed: {
    title: 'This link no longer works',
    text: 'It has expired or has been used.',
  },
  newLink: 'Get a new link',
  passwordSaved: {
    title: 'Password saved',
    text: 'You can now sign in to the app.',
  },

  connect: {
    title: 'Connect Amazon',
    text: 'First sign in with your Margenfox account.',
  },
  signIn: 'Sign in',
  forgotPassword: 'Forgot your password?',
  wrongCredentials: 'The e-mail address or password is wrong.',
  consent: {
    title: 'Connect Amazon',
    text: 'In Seller Central you allow Margenfox to read your sales, fees and stock. We never see your Amazon password.',
  },
  toAmazon: 'Continue to Amazon',
  tryAgain: 'Try again',
  outcomes: {
    connected: {
      title: 'Amazon is connected',
      text: 'We are reading your sales now, the newest first. You can go back to the app.',
    },
    takenByOtherAccount: {
      title: 'Already connected',
      text: 'This seller account belongs to another Margenfox account.',
    },
    otherSellerId: {
      title: 'A different seller account',
      text: 'Sign in to Amazon with the seller account that was connected before.',
    },
    noMarkets: {
      title: 'No matching marketplace',
      text: 'This seller account does not sell in Germany, France, Italy or Spain.',
    },
    consentFailed: {
      title: 'Not connected',
      text: 'Amazon’s consent is missing or has expired.',
    },
  },

  desk: {
    toFile: {
      title: 'To be filed',
      text: 'File this text in the seller’s Seller Central.',
    },
    filed: {
      title: 'Already filed',
      text: 'There is nothing left to do here.',
    },
    notToFile: {
      title: 'Do not file',
      text: 'This text is not to be filed at present. If that changes, a new e-mail will come.',
    },
    seller: 'Seller',
    subject: 'Subject',
    body: 'Text',
    caseNumber: 'Case number',
    invalidCaseNumber: 'A case number has 8 to 15 digits.',
    open: 'Open Seller Central',
    done: 'Save as filed',
  },
};

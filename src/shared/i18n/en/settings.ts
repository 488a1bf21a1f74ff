export const settings = {
  automation: {
    title: 'Automation',
    autoOpen: 'Approve findings automatically',
    autoOpenText:
      'Margenfox creates the cases, nearest deadline first, and answers Amazon’s first question with your recorded facts.',
    limit: 'Daily case limit',
    limitRange: 'Enter a number from 0 to {{max}}.',
    usedToday: 'Used today',
    usedOf: '{{used}} of {{limit}}',
    limitText:
      'The count resets at midnight. Cases from returns do not count. Amazon frowns on many claims in a short time.',
  },
  notifications: {
    title: 'Notifications',
    types: {
      newSale: 'New sale',
      caseReply: 'Reply in a case',
      reimbursed: 'Reimbursement received',
      tooLow: 'Reimbursement too low',
      dailySummary: 'Daily summary from 22:00',
    },
    notAllowed:
      'This phone is not set up for notifications. Allow them in its settings, then restart the app.',
    timeZone: 'Time zone',
    searchZone: 'City or region',
    noZone: 'Try the nearest large city.',
    footnote:
      'Notifications arrive while the app is open, and when you open it again. The time zone also sets the days of your figures and of the daily limit.',
  },
  subscription: {
    title: 'Subscription',
    yourPlan: 'Your plan',
    none: 'None',
    plans: {
      monthly: 'Monthly',
      yearly: 'Yearly',
    },
    planTexts: {
      monthly: 'Renews every month',
      yearly: 'Renews every year',
    },
    storeText:
      'Your app store shows the price before you confirm, and is where you cancel.',
    subscribe: 'Subscribe',
    restore: 'Restore purchases',
    purchased: 'Your plan is active.',
    pending:
      'The payment is pending. Your plan changes once the store confirms it.',
    failed: 'The store reported a problem. Your plan is unchanged.',
    restored: 'Your plan has been restored.',
    nothingToRestore: 'The store knows of no subscription.',
  },
};

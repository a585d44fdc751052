export default {
  title: 'Autopay',
  status: {
    off: 'Turn on to start {{date}}',
    on: 'Next on {{date}}, from {{methodLabel}}',
    onWithoutRent: 'No more due dates. It carries over if you renew.',
    roommate: '{{tenantName}} has autopay on',
    noGateway: 'Online payment is not set up',
    noPayoutAccount: "Your landlord can't be paid online yet",
    noRent: 'This lease has no more due dates',
  },
  setup: {
    text: 'On each due date, starting {{date}}, autopay takes your rent and anything else that is due by then. We tell you the amount 3 days before, and you can turn it off at any time.',
    dueNow: '{{amount}} is already due. Pay it yourself now, since autopay waits for that date.',
    action: 'Turn on autopay',
    save: 'Save autopay',
  },
  turnOff: {
    title: 'Turn off autopay?',
    text: 'You will need to pay each rent yourself. A payment that has already started still goes through.',
    changeMethod: 'Use another account or card',
    action: 'Turn off autopay',
  },
  credit: {
    title: 'Build credit',
    detail: 'Report your rent payments',
    notSetUp: 'Credit reporting is not set up',
    optIn: {
      title: 'Report your rent?',
      text: "When a month ends, we send the credit reporting service your name, your address and how much of that month's rent was paid. It starts with this month, it is free, and you can stop at any time.",
      action: 'Start reporting',
    },
    optOut: {
      title: 'Stop reporting your rent?',
      text: 'Nothing more is sent, not even this month. Months that were already sent stay on your credit record.',
      action: 'Stop reporting',
    },
    months: {
      count_one: '{{count}} month reported',
      count_other: '{{count}} months reported',
      latest: 'Latest: {{month}}',
      title: 'Months reported',
      subtitle: 'The rent paid for each month',
    },
  },
};

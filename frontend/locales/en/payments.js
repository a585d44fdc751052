export default {
  payRent: 'Pay rent',
  pay: 'Pay',
  payAmount: 'Pay {{amount}}',
  amountHint: 'From $1.00 up to {{amount}}',
  payWith: 'Pay with',
  addMethod: { ach: 'Add bank account', card: 'Add card' },
  blocked: {
    nothingDue: {
      title: 'Nothing to pay',
      text: 'Every charge is paid, or has a payment on its way.',
    },
    noGateway: {
      title: 'Online payment is not set up',
      text: 'Pay your landlord directly, and they will record it here.',
    },
    noPayoutAccount: {
      title: "Your landlord can't be paid online yet",
      text: 'They need to add a payout account. Until then, pay them directly.',
    },
  },
  result: {
    method: 'Paid with',
    pending: {
      title: 'Payment started',
      text: 'It counts from today. A bank can take a few days to confirm it, and we will tell you when it has.',
    },
    succeeded: { title: 'Payment received', text: 'Thank you. Your landlord has been told.' },
    failed: {
      title: 'Payment failed',
      text: 'No money was taken, and the amount is still owed. Try again, or use another account.',
    },
    refunded: {
      title: 'Payment returned',
      text: 'This payment came back, so the amount is owed again.',
    },
  },
};

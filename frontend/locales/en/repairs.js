export default {
  title: 'Repair',
  numberedTitle: 'Repair #{{number}}',
  report: 'Report a problem',
  reportDetail: 'Send your landlord a note and photos',
  empty: {
    title: 'Nothing to fix',
    text: 'If something leaks, sticks or stops working, report it here and follow the repair.',
  },
  noLease: {
    title: 'No active lease',
    text: 'You can report a problem from when everyone has signed your lease until it ends.',
  },
  form: {
    unit: 'Which home?',
    urgent: 'It cannot wait',
    emergency: 'For fire or gas, call 911 first',
    submit: 'Send to landlord',
    sent: 'Sent to your landlord',
  },
  noVisit: 'No visit planned yet',
  noVisitDetail: "We'll tell you when one is set",
  confirm: {
    question: 'Is it fixed?',
    text: 'Your landlord marked this repair completed.',
    yes: "Yes, it's fixed",
    no: 'No, reopen',
  },
  reopen: 'Reopen',
  reopened: 'Reopened. Add a comment to say what is still wrong.',
  cancellation: {
    open: 'Cancel request',
    title: 'No longer need this repair?',
    text: "We'll tell your landlord. If the problem comes back, report it again.",
    confirm: 'Withdraw request',
  },
};

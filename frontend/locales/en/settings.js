export default {
  profile: { title: 'Profile', name: 'Your name', submit: 'Save profile' },
  invite: { title: 'Enter an invite code', detail: 'Join another lease' },
  payout: {
    title: 'Payout account',
    add: 'Add a payout account',
    addHint: 'Tenants can pay online once you have one',
    replaceHint: 'Online rent goes here. Tap to replace it.',
    noGateway:
      'Online payment is not set up on this server. You can still record checks, cash and transfers.',
  },
  methods: {
    title: 'Payment methods',
    empty: 'Add a bank account or a card to pay rent online.',
    usedByAutopay: 'Used by autopay',
    noGateway: 'Online payment is not set up on this server. Pay your landlord directly.',
    remove: {
      label: 'Remove {{label}}',
      title: 'Remove {{label}}?',
      text: 'A payment that has already started still goes through.',
      autopayText:
        'Autopay uses it, so autopay will be turned off. A payment that has already started still goes through.',
      action: 'Remove',
    },
  },
  notifications: {
    title: 'Notifications',
    screenTitle: 'Notification settings',
    detail: 'E-mail and push',
    intro:
      'Everything also appears under the bell on Home. Sign-in codes and invites are always sent.',
    channels: {
      email: { title: 'E-mail', switchLabel: '{{title}} by e-mail' },
      push: { title: 'Push to your phone', switchLabel: '{{title}} by push' },
    },
    topics: {
      reminders: { title: 'Rent reminders', detail: 'Coming up, due and overdue' },
      payments: { title: 'Payments', detail: 'Charges, receipts and failures' },
      repairs: { title: 'Repairs', detail: 'Tickets, visits and updates' },
      messages: { title: 'Messages', detail: 'New messages on a lease' },
      leases: { title: 'Leases and documents', detail: 'Signatures and changes' },
      applications: { title: 'Applications', detail: 'Applying and screening' },
    },
    pushNotSetUp: 'Push is not set up on this server.',
    pushBlocked: 'This phone blocks notifications from Gablebook.',
    openSettings: 'Open Settings',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete your data?',
    when: {
      title: 'When',
      noRole: 'Your account is removed in 30 days, and until then you can withdraw this request.',
      tenant:
        'Autopay and credit reporting stop now. Your account is removed in 30 days, and until then you can withdraw this request.',
      landlord:
        'Your account is removed in 30 days, and until then you can withdraw this request. On that day your leases end and your listings close, so export your reports first.',
    },
    deleted: {
      title: 'What is deleted',
      noRole: 'Your e-mail address, your sign-ins, and any applications and screening results.',
      tenant:
        'Your e-mail address, sign-ins, payment methods, messages, comments, photos, applications and screening results.',
      landlord:
        'Your e-mail address, sign-ins, payout account, messages, comments, photos, unsigned leases, applications and screening results.',
    },
    retained: {
      title: 'What stays, and why',
      tenant:
        'The law requires rent records to be kept. So charges, payments and signed documents stay with your landlord under your name, as does the record of each repair. Your lease does not end, and what you owe stays owed.',
      landlord:
        'The law requires rent records to be kept. So your books with their receipts, charges, payments, signed documents and the record of each repair stay, and your tenants still see their own.',
    },
    pending: 'Your account will be deleted on {{date}}.',
    withdraw: 'Withdraw',
    withdrawn: {
      tenant: 'Your account stays. Autopay and credit reporting are off until you turn them on.',
      landlord: 'Your account stays.',
      noRole: 'Your account stays.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'Unsent drafts and saved lists are removed from this device.',
  },
};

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
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'Unsent drafts and saved lists are removed from this device.',
  },
};

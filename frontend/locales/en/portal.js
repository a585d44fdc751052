export default {
  greeting: 'Hi, {{name}}',
  yourHome: 'Your home',
  notActive: 'Your lease becomes active once everyone has signed it.',
  leaseOptions: {
    active: 'Current lease',
    upcoming: 'Starts {{start}}',
    sent: 'Being signed',
    ended: 'Ended {{end}}',
  },
  otherLeaseDue: '{{amount}} is due on your lease for {{place}}.',
  otherLeaseDue_ended: '{{amount}} is still due on your lease for {{place}} that ended {{date}}.',
  showLease: 'Show',
  noLease: {
    title: 'No lease here',
    text: 'When a landlord sends you a lease, you get an invite code by e-mail.',
    action: 'Enter an invite code',
  },
};

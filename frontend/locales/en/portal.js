export default {
  greeting: 'Hi, {{name}}',
  yourHome: 'Your home',
  notActive: 'Your lease becomes active once everyone has signed it.',
  leaseOption: '{{unitLabel}} · {{start}}',
  leaseOptionWithBalance: '{{unitLabel}} · {{start}} · Due',
  noLease: {
    title: 'No lease here',
    text: 'When a landlord sends you a lease, you get an invite code by e-mail.',
    action: 'Enter an invite code',
  },
};

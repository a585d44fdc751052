export default {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  eyebrow: '{{month}} at a glance',
  empty: {
    title: 'Start with a property',
    text: 'Add a house or a building. Its leases, rent, repairs and reports all follow from there.',
    action: 'Add your first property',
  },
  rent: { collected: 'Rent collected', due: 'Due', pending: 'Pending', overdue: 'Overdue' },
  alerts: {
    title: 'Needs you',
    none: "You're all caught up",
    noneDetail: 'Nothing is late, urgent or about to end.',
    more: '{{count}} more',
  },
  overdue: {
    title: '{{amount}} is past due',
    detail_one: 'On 1 lease, counting all months',
    detail_other: 'On {{count}} leases, counting all months',
  },
  setup: {
    unit: { title: 'Add a unit', detail: 'Open your property and enter its rent' },
    lease: { title: 'Add your first lease', detail: 'Rent is billed from its terms' },
    payout: { title: 'Add a payout account', detail: 'So that tenants can pay online' },
  },
};

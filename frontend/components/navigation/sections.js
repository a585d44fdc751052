/**
 * The top-level routes of each role, in sidebar order. `name` is the route's file name and its key
 * in the `navigation` locale. On a phone, sections without `inTabBar` are listed under More.
 * `childSegments` are other first path segments that highlight the section in the sidebar.
 * `badgeField` names the count from `useBadgeCounts` that is shown as the section's badge.
 */
export const SECTIONS_BY_ROLE = {
  landlord: [
    { name: 'home', icon: 'grid', inTabBar: true, childSegments: ['inbox'] },
    { name: 'properties', icon: 'business', inTabBar: true, childSegments: ['units', 'listings'] },
    { name: 'applications', icon: 'people' },
    { name: 'leases', icon: 'document-text', childSegments: ['ledger', 'documents'] },
    { name: 'work-orders', icon: 'construct', inTabBar: true },
    {
      name: 'messages',
      icon: 'chatbubbles',
      badgeField: 'unreadMessages',
      childSegments: ['threads'],
    },
    { name: 'accounting', icon: 'wallet' },
    { name: 'reports', icon: 'bar-chart', inTabBar: true },
    { name: 'settings', icon: 'settings', childSegments: ['notification-settings'] },
  ],
  tenant: [
    { name: 'portal', icon: 'home', inTabBar: true, childSegments: ['inbox', 'documents'] },
    { name: 'payments', icon: 'card', inTabBar: true, childSegments: ['pay', 'ledger'] },
    { name: 'repairs', icon: 'construct', inTabBar: true, childSegments: ['work-orders'] },
    {
      name: 'chat',
      icon: 'chatbubbles',
      inTabBar: true,
      badgeField: 'unreadMessages',
      childSegments: ['threads'],
    },
    { name: 'account', icon: 'settings', inTabBar: true, childSegments: ['notification-settings'] },
  ],
};

export const MORE_SECTION = {
  name: 'more',
  icon: 'ellipsis-horizontal-circle',
  badgeField: 'unreadMessages',
};

export const getHomeHref = (role) => `/${SECTIONS_BY_ROLE[role][0].name}`;

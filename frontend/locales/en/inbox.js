export default {
  title: 'Notifications',
  open_zero: 'Notifications',
  open_one: 'Notifications, 1 unread',
  open_other: 'Notifications, {{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'Nothing yet',
    text: 'News about leases, payments and repairs will show up here.',
  },
};

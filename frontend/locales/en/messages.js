export default {
  searchLabel: 'Search tenant or unit',
  yourLandlord: 'Your landlord',
  noMessages: 'No messages yet',
  photo: 'Photo',
  photoFrom: 'Photo from {{name}}',
  ownPreview: 'You: {{text}}',
  leaseStatus: {
    draft: 'Draft lease',
    sent: 'Unsigned lease',
    upcoming: 'Upcoming lease',
    ended: 'Ended lease',
  },
  unreadCount: '{{count}} unread',
  tile: {
    label: 'Unread',
    note_zero: 'No new messages',
    note_one: 'in 1 thread',
    note_other: 'in {{count}} threads',
  },
  showEarlier: 'Show earlier messages',
  sent: 'Sent',
  readBy: 'Read by {{names}}',
  notJoined_one:
    "{{names}} hasn't joined yet, and will see your messages after accepting an invite.",
  notJoined_other:
    "{{names}} haven't joined yet, and will see your messages after accepting an invite.",
  composer: { label: 'Message', addPhoto: 'Add a photo', send: 'Send' },
  emptyList: {
    landlord: {
      title: 'No one to write to yet',
      text: 'Each lease gets a thread with its tenants.',
      action: 'Start a lease',
    },
    search: { title: 'No threads match', text: 'Try fewer letters.' },
  },
  emptyThread: 'Everyone on the lease can read what you write here.',
};

export const NOTIFICATION_TOPICS = [
  'reminders',
  'payments',
  'repairs',
  'messages',
  'leases',
  'applications',
];

export const NOTIFICATION_CHANNELS = ['email', 'push'];

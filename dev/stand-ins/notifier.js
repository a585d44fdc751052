/** A Notifier that records each message in the `outbox` list. */
export const createFakeNotifier = ({ store, onMail }) => ({
  async sendEmail({ to, subject, text }) {
    await store.add('outbox', { to, channel: 'email', subject, text });
    onMail?.({ to, subject, text });
  },
  async sendPush(push) {
    await store.add('outbox', { ...push, channel: 'push' });
  },
});

export const PAYMENT_STATUS_STYLES = {
  pending: { icon: 'time-outline', tone: 'info' },
  succeeded: { icon: 'checkmark-circle-outline', tone: 'good' },
  failed: { icon: 'close-circle-outline', tone: 'danger' },
  refunded: { icon: 'return-down-back-outline', tone: 'danger' },
};

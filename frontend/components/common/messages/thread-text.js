import { formatClampedPlace } from '@gablebook/rules/place.js';
import { t } from 'i18next';
import { joinParts } from '@/services/formatting';

/** Returns the name of the side of the lease that `user` is not on. */
export function getThreadTitle(thread, user) {
  if (user.role === 'landlord') return thread.tenantNames;
  return thread.landlordName || t('messages:yourLandlord');
}

export const getThreadSubtitle = ({ leaseStatus, ...thread }) =>
  joinParts(
    formatClampedPlace(thread),
    leaseStatus !== 'active' && t(`messages:leaseStatus.${leaseStatus}`),
  );

export function getThreadPreview({ lastMessage }, user) {
  if (!lastMessage) return t('messages:noMessages');
  const text = lastMessage.body.replace(/\s+/g, ' ') || t('messages:photo');
  return lastMessage.senderId === user.id ? t('messages:ownPreview', { text }) : text;
}

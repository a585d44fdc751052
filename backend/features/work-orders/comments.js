import { wrongRole } from '../../http/refusals.js';
import { notifyOtherParty } from './notices.js';
import { attachPhotos } from './sharing.js';
import { recordEvent } from './timeline.js';

export async function addComment(ctx, order, { body, photoIds, private: isPrivate }) {
  if (isPrivate && ctx.user.role !== 'landlord') throw wrongRole('landlord');
  const event = await recordEvent(ctx, order, {
    kind: 'comment',
    body,
    photoIds,
    isPrivate,
  });
  await attachPhotos(ctx, order, { holderId: event.id, photoIds, isPrivate });
  await notifyOtherParty(ctx, order, [event]);
  return event;
}

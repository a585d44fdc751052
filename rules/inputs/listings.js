import * as z from 'zod';
import { anyText, cents, date, id, line, photoIds } from './fields.js';

export const LISTING_STATUSES = ['draft', 'published', 'closed'];
export const MAX_LISTING_PHOTOS = 20;

export const listingInput = z.object({
  unitId: id('Choose a unit.'),
  title: line('Give the listing a title.'),
  description: anyText(),
  rentCents: cents(),
  availableOn: date(),
  photoIds: photoIds(MAX_LISTING_PHOTOS).optional(),
});

export const listingChange = listingInput.omit({ unitId: true }).partial();

import { LISTING_STATUSES } from '@gablebook/rules/inputs/listings.js';
import * as z from 'zod';
import { centsOut, dateOut, idOut, instantOut } from '../../http/shapes.js';

const publicFields = {
  id: idOut,
  publicSlug: z.string(),
  title: z.string(),
  description: z.string(),
  rentCents: centsOut,
  depositCents: centsOut,
  availableOn: dateOut,
  photoUrls: z.array(z.string()),
  unitLabel: z.string(),
  beds: z.int(),
  baths: z.number(),
  street: z.string(),
  city: z.string(),
  state: z.string(),
  zip: z.string(),
  landlordName: z.string(),
  today: dateOut,
};

export const publicListingOut = z.object(publicFields).meta({ id: 'PublicListing' });

export const listingOut = z
  .object({
    ...publicFields,
    unitId: idOut,
    propertyName: z.string(),
    status: z.enum(LISTING_STATUSES),
    publicUrl: z.string().nullable().describe('The application link. Null unless published.'),
    applicationCount: z.int(),
    createdAt: instantOut,
  })
  .meta({ id: 'Listing' });

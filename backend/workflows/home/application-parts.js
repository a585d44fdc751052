import * as z from 'zod';
import { countApplicationsToReview } from '../../features/applications/queries.js';

export const applicationParts = [
  { shape: { applicationsToReview: z.int() }, load: countApplicationsToReview },
];

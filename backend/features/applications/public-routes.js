import { applicationInput, consentInput } from '@gablebook/rules/inputs/applications.js';
import { route } from '../../http/routes.js';
import { createCallbackRoute } from '../../providers/callback-route.js';
import { requireScreeningProvider, screeningEvent } from '../../providers/screening-provider.js';
import { deleteApplicationAsApplicant } from './deletion.js';
import { getApplicationByKey } from './queries.js';
import { applyScreeningEvent } from './screening.js';
import { publicApplicationOut, submittedApplicationOut } from './shapes.js';
import { recordConsent, submitApplication } from './submission.js';

const getKeyLimits = ({ ip }) => [{ key: `application keys by ${ip}`, max: 200, minutes: 15 }];

export const publicApplicationRoutes = [
  route('POST /public/listings/:slug/applications', {
    summary: 'Apply to a published listing',
    access: 'public',
    body: applicationInput,
    status: 201,
    answer: submittedApplicationOut,
    limits: ({ ip, body }) => [
      { key: `applications by ${ip}`, max: 60, minutes: 15 },
      { key: `applications for ${body.applicantEmail}`, max: 10, minutes: 60 },
    ],
    run: (ctx, { params, body }) => submitApplication(ctx, params.slug, body),
  }),
  route('GET /public/applications/:key', {
    summary: "Read an application's status through its private link",
    access: 'public',
    answer: publicApplicationOut,
    limits: getKeyLimits,
    run: (ctx, { params }) => getApplicationByKey(ctx, params.key),
  }),
  route('POST /public/applications/:key/consent', {
    summary: 'Consent to screening. A current tenant also sends their details',
    access: 'public',
    body: consentInput,
    answer: publicApplicationOut,
    limits: getKeyLimits,
    run: (ctx, { params, body }) => recordConsent(ctx, params.key, body),
  }),
  route('DELETE /public/applications/:key', {
    summary: 'Delete an application and its screening results through its private link',
    access: 'public',
    limits: getKeyLimits,
    run: (ctx, { params }) => deleteApplicationAsApplicant(ctx, params.key),
  }),
  createCallbackRoute('POST /callbacks/screening', {
    summary: "The screening provider's callback, in its own format",
    getProvider: requireScreeningProvider,
    eventSchema: screeningEvent,
    applyEvent: applyScreeningEvent,
  }),
];

import { applicationsPart, expiringPart, rentPart, setUpPart } from './landlord-parts.js';
import { autopayPart, balancePart, creditReportingPart } from './lease-parts.js';
import { ticketsPart } from './repair-parts.js';
import { inboxPart, messagesPart, signingPart } from './shared-parts.js';
import { workOrderParts } from './work-order-parts.js';

export const SHARED_PARTS = [inboxPart, messagesPart, signingPart];

export const LANDLORD_PARTS = [
  rentPart,
  setUpPart,
  ...workOrderParts,
  applicationsPart,
  expiringPart,
];

export const TENANT_LEASE_PARTS = [balancePart, autopayPart, creditReportingPart, ticketsPart];

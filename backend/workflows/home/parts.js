import { applicationParts } from './application-parts.js';
import { expiringPart, rentPart, setUpPart } from './landlord-parts.js';
import { autopayPart, balancePart, creditReportingPart } from './lease-parts.js';
import { messageParts } from './message-parts.js';
import { repairParts } from './repair-parts.js';
import { inboxPart, signingPart } from './shared-parts.js';
import { workOrderParts } from './work-order-parts.js';

export const SHARED_PARTS = [inboxPart, ...messageParts, signingPart];

export const LANDLORD_PARTS = [
  rentPart,
  setUpPart,
  ...workOrderParts,
  ...applicationParts,
  expiringPart,
];

export const TENANT_LEASE_PARTS = [balancePart, autopayPart, creditReportingPart, ...repairParts];

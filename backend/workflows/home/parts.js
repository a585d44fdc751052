import { expiringPart, rentPart, setUpPart } from './landlord-parts.js';
import { balancePart } from './lease-parts.js';
import { inboxPart, signingPart } from './shared-parts.js';

export const SHARED_PARTS = [inboxPart, signingPart];

export const LANDLORD_PARTS = [rentPart, setUpPart, expiringPart];

export const TENANT_LEASE_PARTS = [balancePart];

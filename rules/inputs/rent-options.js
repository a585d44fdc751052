import * as z from 'zod';
import { anyLine, flag, optional } from './fields.js';

export const autopayInput = z.object({ active: flag(), paymentMethodRef: optional(anyLine()) });

export const creditReportingInput = z.object({ active: flag() });

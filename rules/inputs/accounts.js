import * as z from 'zod';
import { email, line, oneOf, pastedCode } from './fields.js';

export const codeRequestInput = z.object({ email: email() });

export const signInInput = z.object({
  email: email(),
  code: pastedCode(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
  keepIn: oneOf(['cookie', 'app'])
    .default('cookie')
    .describe('Where the device credential goes: an HttpOnly cookie, or the answer.'),
});

export const profileInput = z.object({ name: line('Enter your name.') });

export const profileChange = profileInput
  .extend({ role: z.literal('landlord', 'Tenants join through an invite code.') })
  .partial();

import { codeRequestInput, profileChange, signInInput } from '@gablebook/rules/inputs/accounts.js';
import { anyLine, optional } from '@gablebook/rules/inputs/fields.js';
import * as z from 'zod';
import { route } from '../../http/routes.js';
import { DEVICE_DAYS, resumeSession, signOutDevice } from './sessions.js';
import { sessionOut, userOut } from './shapes.js';
import { requestSignInCode, signInWithCode } from './sign-in.js';
import { changeProfile, presentUser } from './users.js';

export const DEVICE_COOKIE = { name: 'gablebook_device', path: '/api/auth' };

/** A browser's credential goes where its scripts can't read it. A phone's goes in the answer. */
function handOver({ settings }, reply, { deviceCredential, ...session }, keepIn) {
  if (keepIn === 'app') return { ...session, deviceCredential };
  reply.setCookie(DEVICE_COOKIE.name, deviceCredential, {
    path: DEVICE_COOKIE.path,
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: DEVICE_DAYS * 24 * 60 * 60,
  });
  return session;
}

export const accountRoutes = [
  route('POST /auth/request', {
    summary: 'Mail a sign-in code',
    access: 'public',
    body: codeRequestInput,
    answer: z.object({ expiresInMinutes: z.int() }),
    // A whole building may share one address, so a caller gets far more than a mailbox does.
    limits: ({ ip, body }) => [
      { key: `codes asked by ${ip}`, max: 100, minutes: 15 },
      { key: `codes for ${body.email}`, max: 10, minutes: 15 },
      { key: `codes today for ${body.email}`, max: 30, minutes: 24 * 60 },
    ],
    run: (ctx, { body }) => requestSignInCode(ctx, body.email),
  }),
  route('POST /auth/verify', {
    summary: 'Sign in with the mailed code',
    access: 'public',
    body: signInInput,
    answer: sessionOut,
    limits: ({ ip }) => [{ key: `codes tried by ${ip}`, max: 200, minutes: 15 }],
    run: async (ctx, { body }, reply) =>
      handOver(ctx, reply, await signInWithCode(ctx, body), body.keepIn),
  }),
  route('POST /auth/refresh', {
    summary: 'Get a new token with the device credential, from the body or the cookie',
    access: 'public',
    body: z.object({ deviceCredential: optional(anyLine()) }),
    answer: sessionOut,
    run: async (ctx, { body, cookies }, reply) => {
      const session = await resumeSession(
        ctx,
        body.deviceCredential ?? cookies[DEVICE_COOKIE.name],
      );
      return handOver(ctx, reply, session, body.deviceCredential ? 'app' : 'cookie');
    },
  }),
  route('POST /auth/sign-out', {
    summary: "End this device's credential and tokens",
    run: async (ctx, request, reply) => {
      await signOutDevice(ctx);
      reply.clearCookie(DEVICE_COOKIE.name, { path: DEVICE_COOKIE.path });
    },
  }),
  route('GET /me', {
    summary: 'The signed-in user',
    answer: userOut,
    transaction: false,
    run: (ctx) => presentUser(ctx, ctx.user),
  }),
  route('PATCH /me', {
    summary: 'Change the profile, or become a landlord',
    body: profileChange,
    answer: userOut,
    run: (ctx, { body }) => changeProfile(ctx, body),
  }),
];

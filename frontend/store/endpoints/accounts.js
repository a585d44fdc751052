import { defineMutation } from '../define-endpoint';

export const requestSignInCode = defineMutation('POST /auth/request');
export const updateOwnProfile = defineMutation('PATCH /me');
export const redeemInvite = defineMutation('POST /invites/redeem');
export const requestDeletion = defineMutation('POST /me/deletion');
export const withdrawDeletion = defineMutation('DELETE /me/deletion');

import { userOut } from '../../features/accounts/shapes.js';
import { route } from '../../http/routes.js';
import { requestDeletion, withdrawDeletion } from './requests.js';

export const accountDeletionRoutes = [
  route('POST /me/deletion', {
    summary: 'Ask for the account to be deleted within 30 days',
    answer: userOut,
    limits: (request, { user }) => [
      { key: `deletion requests by ${user.id}`, max: 10, minutes: 60 },
    ],
    run: requestDeletion,
  }),
  route('DELETE /me/deletion', {
    summary: 'Withdraw the deletion request',
    answer: userOut,
    run: withdrawDeletion,
  }),
];

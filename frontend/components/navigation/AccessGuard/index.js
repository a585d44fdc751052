import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import RoleSelection from '@/components/auth/RoleSelection';
import SignIn from '@/components/auth/SignIn';
import { useUser } from '@/hooks/useUser';
import { getHomeHref } from '../sections';

/**
 * Enforces access by route `group`: `public` needs no account, `auth` a signed-in user, and all
 * others a role. Sign-in renders in place of the screen, so a deep link continues after it.
 */
export default function AccessGuard({ group, children }) {
  const user = useUser();
  // Every mounted screen has a guard, and only the visible one needs a form.
  const isFocused = useIsFocused();
  if (group === 'public') return children;
  if (!user) return isFocused && <SignIn />;
  if (group === 'auth') return children;
  if (!user.role) return isFocused && <RoleSelection />;
  const isOtherRole = ['landlord', 'tenant'].includes(group) && group !== user.role;
  return isOtherRole ? <Redirect href={getHomeHref(user.role)} /> : children;
}

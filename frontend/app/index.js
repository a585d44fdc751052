import { Redirect } from 'expo-router';
import { getHomeHref } from '@/components/navigation/sections';
import { useUser } from '@/hooks/useUser';

export default function IndexScreen() {
  return <Redirect href={getHomeHref(useUser().role)} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { getToneColor } from '@/styles/theme';

/** Hidden from screen readers: the parent supplies the accessible label. */
export default function Icon({ name, size = 20, tone = 'secondary' }) {
  return <Ionicons aria-hidden name={name} size={size} color={getToneColor(tone)} />;
}

import { useTranslation } from 'react-i18next';
import { FigureTile } from '@/components/ui';
import { goToTab } from '@/services/navigation';

export default function UnreadMessagesTile({ home }) {
  const { t } = useTranslation('messages');
  return (
    <FigureTile
      icon="chatbubbles-outline"
      tone="info"
      label={t('tile.label')}
      figure={home.unreadMessages}
      note={t('tile.note', { count: home.unreadThreads })}
      href="/messages"
      navigate={goToTab}
    />
  );
}

import { NOTIFICATION_TOPICS } from '@gablebook/rules/notifications.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useUser } from '@/hooks/useUser';
import { updateOwnProfile } from '@/store/endpoints/accounts';
import { reloadUser } from '@/store/session';

// A landlord gets no rent reminders, and a screening request is always e-mailed to its tenant.
const HIDDEN_TOPICS = {
  landlord: { email: 'reminders', push: 'reminders' },
  tenant: { email: 'applications' },
};

/** One switch per notification topic, for the `email` or `push` channel. */
export default function TopicSwitches({ channel }) {
  const { role } = useUser();
  const topics = NOTIFICATION_TOPICS.filter((topic) => topic !== HIDDEN_TOPICS[role][channel]);
  return (
    <RowGroup>
      {topics.map((topic) => (
        <TopicSwitch key={topic} topic={topic} channel={channel} />
      ))}
    </RowGroup>
  );
}

function TopicSwitch({ topic, channel }) {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const dispatch = useDispatch();
  const savedValue = useUser().notificationPreferences[topic][channel];
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const save = useAction(async (mutate, value) => {
    setRequestedValue(value);
    await mutate(updateOwnProfile, { notificationPreferences: { [topic]: { [channel]: value } } });
    await dispatch(reloadUser());
  });
  const title = t(`topics.${topic}.title`);
  return (
    <SwitchRow
      aria-label={t(`channels.${channel}.switchLabel`, { title })}
      title={title}
      detail={t(`topics.${topic}.detail`)}
      value={save.isPending ? requestedValue : savedValue}
      onChange={save.run}
    />
  );
}

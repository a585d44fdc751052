import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChoiceRow, QueryBoundary, SearchBox, Text } from '@/components/ui';
import Sheet from '../Sheet';
import styles from './styles';

const MIN_OPTIONS_FOR_SEARCH = 12;
const MAX_VISIBLE_OPTIONS = 100;

/**
 * A searchable single-choice list of `options`, each `{value, label, detail}`. If they come from a
 * `query`, its loading and error states are shown below them.
 */
export default function OptionSheet({ title, options, query, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) => label.toLowerCase().includes(search.toLowerCase()));
  const createSelectHandler = (option) => () => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} scrollable={false} onClose={onClose}>
      {options.length >= MIN_OPTIONS_FOR_SEARCH && (
        <View style={styles.search}>
          <SearchBox label={t('search')} onSearch={setSearch} />
        </View>
      )}
      {/* In a browser, a FlatList does not scroll when the sheet opens from another list's header. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.options}>
        <View role="radiogroup" aria-label={title}>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
            <ChoiceRow
              key={String(option.value)}
              title={option.label}
              detail={option.detail}
              selected={option.value === value}
              onPress={createSelectHandler(option)}
            />
          ))}
        </View>
        {query && (
          <View style={styles.status}>
            <QueryBoundary query={query} />
          </View>
        )}
        {matches.length === 0 && (
          <Text variant="small" style={styles.note}>
            {t('noMatches')}
          </Text>
        )}
        {matches.length > MAX_VISIBLE_OPTIONS && (
          <Text variant="small" style={styles.note}>
            {t('moreMatches', { count: matches.length - MAX_VISIBLE_OPTIONS })}
          </Text>
        )}
      </ScrollView>
    </Sheet>
  );
}

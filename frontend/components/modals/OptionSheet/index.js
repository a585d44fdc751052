import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { ChoiceRow, SearchBox, Text } from '@/components/ui';
import Sheet from '../Sheet';
import styles from './styles';

const MIN_OPTIONS_FOR_SEARCH = 12;

/** A searchable single-choice list of `options`, each `{value, label, detail}`. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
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
      <FlatList
        role="radiogroup"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
        initialNumToRender={20}
        data={options.filter(({ label }) => label.toLowerCase().includes(search.toLowerCase()))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.label}
            detail={item.detail}
            selected={item.value === value}
            onPress={createSelectHandler(item)}
          />
        )}
        ListEmptyComponent={
          <Text variant="small" style={styles.emptyText}>
            {t('noMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}

import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../Icon';
import IconButton from '../IconButton';
import TextBox from '../TextBox';

const DEBOUNCE_MS = 200;

/**
 * Calls `onSearch` debounced, so pass a stable function. `children` are trailing buttons. The text
 * is reset when `defaultValue` changes to something other than the last search, as after a link.
 */
export default function SearchBox({ label, defaultValue = '', onSearch, children }) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const [lastSearch, setLastSearch] = useState(defaultValue);
  const [previousDefault, setPreviousDefault] = useState(defaultValue);
  if (defaultValue !== previousDefault) {
    setPreviousDefault(defaultValue);
    setLastSearch(defaultValue);
    if (defaultValue !== lastSearch) setText(defaultValue);
  }

  const debouncedSearch = useMemo(
    () =>
      debounce((search) => {
        setLastSearch(search);
        onSearch(search);
      }, DEBOUNCE_MS),
    [onSearch],
  );
  useEffect(() => debouncedSearch.cancel, [debouncedSearch]);

  function handleChangeText(nextText) {
    setText(nextText);
    debouncedSearch(nextText.trim());
  }

  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={handleChangeText}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={<Icon name="search" size={18} />}
      after={
        <>
          {text !== '' && (
            <IconButton
              variant="bare"
              icon="close"
              tone="secondary"
              label={t('clearSearch')}
              onPress={() => handleChangeText('')}
            />
          )}
          {children}
        </>
      }
    />
  );
}

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Banner, Icon, Text, Touchable } from '@/components/ui';
import { color } from '@/styles/theme';
import FieldLayout from '../FieldLayout';
import { useField } from '../useField';
import styles from './styles';

/**
 * The native picker for `options`, each `{value, label}`. `emptyLabel` labels the null option. If the
 * options come from a `query`, its failure is shown with a retry button.
 */
export default function SelectField({
  name,
  label,
  hint,
  options,
  query,
  emptyLabel,
  onValueChange,
}) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(name);
  const choices =
    emptyLabel || !value ? [{ value: '', label: emptyLabel ?? t('choose') }, ...options] : options;

  function handleValueChange(selected) {
    onChange(selected || null);
    onValueChange?.(selected || null);
  }

  const picker = (
    <Picker
      aria-label={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={handleValueChange}
      dropdownIconColor={color.secondary}
      style={styles[Platform.OS]}
      itemStyle={styles.wheelItem}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
      ))}
    </Picker>
  );

  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <View style={[styles.box, error && styles.invalid]}>
        {Platform.OS === 'ios' ? (
          <CollapsiblePicker
            label={label}
            text={choices.find((choice) => choice.value === (value ?? ''))?.label}
          >
            {picker}
          </CollapsiblePicker>
        ) : (
          picker
        )}
        {Platform.OS !== 'android' && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={18} />
          </View>
        )}
      </View>
      {query?.error && !query.data && (
        <Banner
          tone="warning"
          text={t('optionsFailed')}
          action={{ label: t('retry'), onPress: query.refetch }}
        />
      )}
    </FieldLayout>
  );
}

/** The iOS picker is a tall wheel, so it is collapsed until pressed. */
function CollapsiblePicker({ label, text, children }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={open}
        style={styles.collapsed}
        onPress={() => setOpen(!open)}
      >
        <Text numberOfLines={1}>{text}</Text>
      </Touchable>
      {open && children}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FieldLayout, useField } from '@/components/fields';
import { Icon, Stack, Text, Touchable } from '@/components/ui';
import { deleteDraftFile } from '@/services/draft-files';
import { joinParts } from '@/services/formatting';
import { color } from '@/styles/theme';
import PickerErrorBanner from './PickerErrorBanner';
import styles from './styles';
import UploadTile from './UploadTile';
import { useFilePicker } from './useFilePicker';
import { useUploadError } from './useUploadError';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  pdf: 'document-attach-outline',
};

/**
 * Attaches files from `sources`: any of `camera`, `library` and `pdf`. With `maxCount` the field's
 * value is an array of form files, and without it one form file or null.
 */
export default function FileField({
  name,
  label,
  hint,
  maxCount,
  sources = ['camera', 'library'],
}) {
  const { t } = useTranslation('files');
  const { value, onChange, error, trackPendingEdit } = useField(name);
  const files = [value ?? []].flat();
  const remainingCount = (maxCount ?? 1) - files.length;
  const setFiles = (nextFiles) => onChange(maxCount ? nextFiles : (nextFiles[0] ?? null));
  const picker = useFilePicker({
    remainingCount,
    onPick: (pickedFiles) => setFiles([...files, ...pickedFiles]),
  });
  const uploadError = useUploadError(files);

  function removeFile({ key }) {
    setFiles(files.filter((file) => file.key !== key));
    deleteDraftFile(key);
  }

  const counter =
    maxCount && files.length > 0 && t('position', { number: files.length, total: maxCount });
  return (
    <FieldLayout label={joinParts(label, counter)} hint={hint} error={error ?? uploadError}>
      <Stack row wrap>
        {files.map((file, index) => (
          <UploadTile
            key={file.key}
            file={file}
            number={index + 1}
            disabled={picker.isPending}
            onRemove={() => removeFile(file)}
          />
        ))}
        {remainingCount > 0 &&
          sources.map((source) => (
            <Touchable
              key={source}
              aria-label={t(`add.${source}`)}
              disabled={picker.isPending}
              style={styles.addButton}
              onPress={() => trackPendingEdit(picker.pickFrom(source))}
            >
              <Icon name={SOURCE_ICONS[source]} tone="good" size={24} />
              <Text variant="tiny" maxFontSizeMultiplier={1.2}>
                {t(`source.${source}`)}
              </Text>
            </Touchable>
          ))}
        {picker.isPending && <ActivityIndicator aria-label={t('loading')} color={color.accent} />}
      </Stack>
      {picker.errorReason && <PickerErrorBanner reason={picker.errorReason} maxCount={maxCount} />}
    </FieldLayout>
  );
}

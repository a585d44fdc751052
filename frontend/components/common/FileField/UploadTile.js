import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon, Text, Touchable } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { uploadFile } from '@/store/uploads';
import Thumbnail from '../Thumbnail';
import styles from './styles';

/** A form file's thumbnail. It starts the upload when online, and shows progress or a retry button. */
export default function UploadTile({ file, number, disabled, onRemove }) {
  const { t } = useTranslation('files');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { key, id, name, type } = file;
  const upload = useSelector((state) => state.uploads[key]);
  // A rejection is already recorded in `upload.error`.
  const startUpload = useCallback(
    () => dispatch(uploadFile({ key, id, name, type })).catch(() => {}),
    [dispatch, key, id, name, type],
  );

  useEffect(() => {
    if (isOnline) startUpload();
  }, [isOnline, startUpload]);

  return (
    <View>
      <Thumbnail file={file} />
      {upload?.progress !== undefined && (
        <UploadProgress
          label={t('uploading', { number })}
          percent={Math.round(upload.progress * 100)}
        />
      )}
      {upload?.error && (
        <Touchable
          aria-label={t('retryUpload', { number })}
          style={styles.overlay}
          onPress={startUpload}
        >
          <Icon name="refresh" tone="warning" />
          <Text variant="tiny" tone="warning">
            {t('retry')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t('remove', { number })}
        disabled={disabled}
        style={styles.removeButton}
        onPress={onRemove}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={14} tone="text" />
        </View>
      </Touchable>
    </View>
  );
}

function UploadProgress({ label, percent }) {
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.overlay}>
      <Text variant="tag" tone="text">{`${percent}%`}</Text>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import mark from '@/assets/mark.json';
import { color } from '@/styles/theme';
import Stack from '../Stack';
import Text from '../Text';

export default function Wordmark({ style }) {
  const { t } = useTranslation();
  return (
    <Stack row gap="sm" style={style}>
      <Svg aria-hidden width={mark.side} height={mark.side}>
        <Path
          d={mark.path}
          fill="none"
          stroke={color.accent}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading">{t('appName')}</Text>
    </Stack>
  );
}

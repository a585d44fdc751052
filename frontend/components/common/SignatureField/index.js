import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FieldLayout, useField } from '@/components/fields';
import { Button, Stack } from '@/components/ui';
import { color } from '@/styles/theme';
import styles from './styles';
import { useSignatureExport } from './useSignatureExport';

const PAD_HEIGHT = 150;
const MAX_FONT_SIZE = 40;
const EMPTY_SIGNATURE = { path: '', text: '', isDrawing: false };

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/**
 * A signature pad whose value is a PNG form file. `typedName` can be used in place of a drawing,
 * for keyboard and screen reader users.
 */
export default function SignatureField({ name, label, typedName }) {
  const { t } = useTranslation('documents');
  const field = useField(name);
  const [width, setWidth] = useState(0);
  const [signature, setSignature] = useState(EMPTY_SIGNATURE);
  const svgRef = useSignatureExport(signature, field);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((point) =>
      setSignature(({ path }) => ({
        path: `${path}M${formatPoint(point)}l0 0`,
        text: '',
        isDrawing: true,
      })),
    )
    .onUpdate((point) =>
      setSignature((current) => ({ ...current, path: `${current.path}L${formatPoint(point)}` })),
    )
    .onFinalize(() => setSignature((current) => ({ ...current, isDrawing: false })));

  const fontSize = Math.min(MAX_FONT_SIZE, (1.7 * width) / signature.text.length);
  return (
    <FieldLayout label={label} error={field.error}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={styles.pad}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg ref={svgRef} width={width} height={PAD_HEIGHT}>
            <Path
              d={signature.path}
              fill="none"
              stroke={color.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {signature.text !== '' && (
              <SvgText
                x="50%"
                y="58%"
                textAnchor="middle"
                fill={color.ink}
                fontFamily="Georgia, serif"
                fontStyle="italic"
                fontSize={fontSize}
              >
                {signature.text}
              </SvgText>
            )}
          </Svg>
        </View>
      </GestureDetector>
      <Stack row spread wrap>
        <Button
          compact
          variant="quiet"
          label={t('sign.useTypedName')}
          disabled={!typedName.trim()}
          onPress={() => setSignature({ ...EMPTY_SIGNATURE, text: typedName.trim() })}
        />
        <Button
          compact
          variant="quiet"
          label={t('sign.clear')}
          onPress={() => setSignature(EMPTY_SIGNATURE)}
        />
      </Stack>
    </FieldLayout>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FieldLayout, useField } from '@/components/fields';
import { Button, DragArea, Stack } from '@/components/ui';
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

  const beginStroke = (point) =>
    setSignature(({ path }) => ({
      path: `${path}M${formatPoint(point)}l0 0`,
      text: '',
      isDrawing: true,
    }));
  const extendStroke = (point) =>
    setSignature((current) => ({ ...current, path: `${current.path}L${formatPoint(point)}` }));
  const endStroke = () => setSignature((current) => ({ ...current, isDrawing: false }));

  const fontSize = Math.min(MAX_FONT_SIZE, (1.7 * width) / signature.text.length);
  return (
    <FieldLayout label={label} error={field.error}>
      <DragArea
        accessible
        role="img"
        aria-label={label}
        style={styles.pad}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onBegin={beginStroke}
        onMove={extendStroke}
        onEnd={endStroke}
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
      </DragArea>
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

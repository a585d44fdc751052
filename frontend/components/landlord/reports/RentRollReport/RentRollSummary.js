import { useWindowDimensions } from 'react-native';
import { FigureTile, Grid, Row, RowGroup, Text } from '@/components/ui';
import { useContentWidth } from '../useContentWidth';
import { getRentRollFigures } from './figures';

const FOUR_TILE_MIN_WIDTH = 760;
// A tile's padding, borders and share of the gaps.
const TILE_INSET = 42;
const CHARACTER_WIDTHS = { large: 16.5, small: 11.4 };

/** Figures with an icon are tiles, unless one would wrap. The other figures are rows below them. */
export default function RentRollSummary({ report, onOpenFigure }) {
  const contentWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const figures = getRentRollFigures(report);
  const tilesPerRow = contentWidth >= FOUR_TILE_MIN_WIDTH ? 4 : 2;
  const maxFigureLength = Math.max(...figures.map(({ figure }) => figure.length));
  const widthPerCharacter = (contentWidth / tilesPerRow - TILE_INSET) / fontScale / maxFigureLength;
  const hasTiles = widthPerCharacter >= CHARACTER_WIDTHS.small;

  const renderTile = (item) => (
    <FigureTile
      key={item.label}
      small={widthPerCharacter < CHARACTER_WIDTHS.large}
      icon={item.icon}
      tone={item.tone}
      label={item.label}
      figure={item.figure}
      note={item.note}
      onPress={() => onOpenFigure(item)}
    />
  );
  const renderRow = (item) => (
    <Row key={item.label} title={item.label} detail={item.note} onPress={() => onOpenFigure(item)}>
      <Text variant="strong">{item.figure}</Text>
    </Row>
  );
  if (!hasTiles) return <RowGroup>{figures.map(renderRow)}</RowGroup>;

  const rows = figures.filter(({ icon }) => !icon).map(renderRow);
  return (
    <>
      <Grid gap="ms" minWidth={contentWidth / (tilesPerRow + 1)}>
        {figures.filter(({ icon }) => icon).map(renderTile)}
      </Grid>
      {tilesPerRow === 4 ? (
        <Grid>
          {rows.map((row) => (
            <RowGroup key={row.key}>{row}</RowGroup>
          ))}
        </Grid>
      ) : (
        <RowGroup>{rows}</RowGroup>
      )}
    </>
  );
}

import { FigureTile, Grid, Row, RowGroup, Text } from '@/components/ui';
import { useContentWidth } from '../useContentWidth';
import { getRentRollFigures } from './figures';

const FOUR_TILE_MIN_WIDTH = 760;
// A tile's padding and gap, and the width of one character of its large figure.
const TILE_INSET = 44;
const FIGURE_CHARACTER_WIDTH = 16;

/** Figures with an icon are tiles, and the others are rows below them. */
export default function RentRollSummary({ report, onOpenFigure }) {
  const contentWidth = useContentWidth();
  const figures = getRentRollFigures(report);
  const tilesPerRow = contentWidth >= FOUR_TILE_MIN_WIDTH ? 4 : 2;
  const maxFigureLength = (contentWidth / tilesPerRow - TILE_INSET) / FIGURE_CHARACTER_WIDTH;
  const isSmall = figures.some(({ figure }) => figure.length > maxFigureLength);
  const rows = figures
    .filter(({ icon }) => !icon)
    .map((item) => (
      <Row
        key={item.label}
        title={item.label}
        detail={item.note}
        onPress={() => onOpenFigure(item)}
      >
        <Text variant="strong">{item.figure}</Text>
      </Row>
    ));
  return (
    <>
      <Grid minWidth={contentWidth / (tilesPerRow + 1)}>
        {figures
          .filter(({ icon }) => icon)
          .map((item) => (
            <FigureTile
              key={item.label}
              small={isSmall}
              icon={item.icon}
              tone={item.tone}
              label={item.label}
              figure={item.figure}
              note={item.note}
              onPress={() => onOpenFigure(item)}
            />
          ))}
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

import { Fragment, type ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import type { ColorName } from '../palettes';
import { useAppTheme } from '../theme';
import type { ChartGeometry } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { BAND_RADIUS, listMarkPaths } from './chartMarks';
import { getMarkStyles } from './markStyles';

export function ChartCanvas({
  geometry,
  color,
}: {
  geometry: ChartGeometry;
  color?: ColorName;
}): ReactElement {
  const marks = getMarkStyles(useAppTheme(), color);
  const { width, height, fontSize, valueLabels, bandRow, timeRow } = geometry;
  const latestPoint = geometry.pointTargets.at(-1);
  return (
    <Svg width={width} height={height}>
      {listMarkPaths(geometry).map(([name, path]) => (
        <Path key={name} d={path} {...marks[name]} />
      ))}
      {latestPoint && <Circle cx={latestPoint.x} cy={latestPoint.y} r={5} {...marks.latestPoint} />}
      {valueLabels.map(({ text, position }) => (
        <ChartLabel
          key={text}
          text={text}
          x={0}
          centerY={position}
          fontSize={fontSize}
          anchor="start"
        />
      ))}
      {bandRow.bands.map((band) => (
        <Fragment key={band.x}>
          <Rect
            x={band.x}
            y={bandRow.top}
            width={band.width}
            height={bandRow.height}
            rx={Math.min(BAND_RADIUS, band.width / 2)}
            {...marks.band}
          />
          {band.label ? (
            <ChartLabel
              text={band.label}
              x={band.x + band.width / 2}
              centerY={bandRow.top + bandRow.height / 2}
              fontSize={fontSize}
              isAccented
            />
          ) : null}
        </Fragment>
      ))}
      {timeRow.labels.map(({ text, position }) => (
        <ChartLabel
          key={position}
          text={text}
          x={position}
          centerY={timeRow.centerY}
          fontSize={fontSize}
        />
      ))}
    </Svg>
  );
}

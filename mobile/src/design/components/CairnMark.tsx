import type { ReactElement } from 'react';
import Svg, { Ellipse } from 'react-native-svg';
import type { ColorName } from '../palettes';
import { useTheme } from '../theme';

/** Bottom stone first, in a 48 by 48 view box. */
const STONES = [
  { cx: 24, cy: 40.5, rx: 21, ry: 6.5, opacity: 1 },
  { cx: 23, cy: 27.5, rx: 15.5, ry: 5.2, opacity: 0.85, transform: 'rotate(-4 23 27.5)' },
  { cx: 25, cy: 16.5, rx: 11, ry: 4.4, opacity: 0.7, transform: 'rotate(5 25 16.5)' },
  { cx: 24, cy: 6.5, rx: 6.5, ry: 4, opacity: 0.55 },
];

interface CairnMarkProps {
  size: number;
  color?: ColorName;
  /** Stones above this count are drawn faintly. */
  stoneCount?: number;
}

export function CairnMark({
  size,
  color = 'accent',
  stoneCount = 4,
}: CairnMarkProps): ReactElement {
  const fill = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {STONES.map((stone, index) => (
        <Ellipse
          key={stone.cy}
          {...stone}
          fill={fill}
          opacity={index < stoneCount ? stone.opacity : 0.16}
        />
      ))}
    </Svg>
  );
}

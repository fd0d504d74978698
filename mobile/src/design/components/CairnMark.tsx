import type { ReactElement } from 'react';
import Svg, { Ellipse } from 'react-native-svg';
import { CAIRN_STONES, CAIRN_VIEW_BOX_SIZE } from '../cairnGeometry';
import type { ColorName } from '../palettes';
import { useAppTheme } from '../theme';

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
  const fill = useAppTheme().colors[color];
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${CAIRN_VIEW_BOX_SIZE} ${CAIRN_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      {CAIRN_STONES.map((stone, index) => (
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

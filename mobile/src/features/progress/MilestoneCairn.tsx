import type { ReactElement } from 'react';
import { Ellipse, Svg } from 'react-native-svg';
import { CairnMark, useAppTheme } from '@/design';

const SIZE = 52;
const MARK_STONE_COUNT = 4;
/** More stones would be too thin to tell apart. */
const MAX_STONE_COUNT = 10;
const STONE_PITCH = 9;

/** The app's mark, which grows taller once its own stones are all earned. */
export function MilestoneCairn({ stoneCount }: { stoneCount: number }): ReactElement {
  const { colors } = useAppTheme();
  if (stoneCount <= MARK_STONE_COUNT) return <CairnMark size={SIZE} stoneCount={stoneCount} />;
  const drawnCount = Math.min(stoneCount, MAX_STONE_COUNT);
  return (
    <Svg width={SIZE} height={drawnCount * STONE_PITCH} aria-hidden>
      {Array.from({ length: drawnCount }, (_, index) => {
        const depth = index / (drawnCount - 1);
        return (
          <Ellipse
            key={index}
            cx={SIZE / 2 + (index % 2 === 0 ? 1 : -1)}
            cy={(index + 0.5) * STONE_PITCH}
            rx={7 + 16 * depth}
            ry={STONE_PITCH / 2 - 0.6}
            fill={colors.accent}
            opacity={0.55 + 0.45 * depth}
          />
        );
      })}
    </Svg>
  );
}

import type { CheckinScale } from '@cairnwell/core/wellbeing';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useAppTheme, type ColorName } from '@/design';

/** One per rating, on the 24-unit grid of the app's other icons. */
const MOUTH_PATHS = [
  'M8 17Q12 11.5 16 17',
  'M8.5 16Q12 13.5 15.5 16',
  'M8.5 15H15.5',
  'M8 14.2Q12 18 16 14.2',
  'M7.5 13.5H16.5A4.5 4.5 0 0 1 7.5 13.5Z',
];
const CHARGE_WIDTH_PER_RATING = 2.8;
const PORTION_RADIUS_PER_RATING = 1.45;
/** Position and relative height of each bar of the sound wave. */
const WAVE_BARS = [
  [4, 0.4],
  [8, 0.75],
  [12, 1],
  [16, 0.6],
  [20, 0.35],
] as const;
const WAVE_HEIGHT_PER_RATING = 5;

interface RatingIconProps {
  scale: CheckinScale;
  rating: number;
  size: number;
  color?: ColorName;
}

function RatingShape({
  scale,
  rating,
  tint,
}: Pick<RatingIconProps, 'scale' | 'rating'> & { tint: string }): ReactElement {
  switch (scale) {
    case 'mood':
      return (
        <>
          <Circle cx={12} cy={12} r={10} />
          <Path d="M9 8.8V10M15 8.8V10" />
          <Path d={MOUTH_PATHS[rating - 1]} />
        </>
      );
    case 'energy':
      return (
        <>
          <Rect x={1.5} y={6} width={19} height={12} rx={3} />
          <Path d="M23 10.5V13.5" />
          <Rect
            x={4}
            y={8.5}
            width={rating * CHARGE_WIDTH_PER_RATING}
            height={7}
            rx={1}
            fill={tint}
            stroke="none"
          />
        </>
      );
    case 'appetite':
      return (
        <>
          <Circle cx={12} cy={12} r={10} />
          <Circle
            cx={12}
            cy={12}
            r={rating * PORTION_RADIUS_PER_RATING}
            fill={tint}
            stroke="none"
          />
        </>
      );
    case 'foodNoise': {
      const barPaths = WAVE_BARS.map(([x, fraction]) => {
        const height = (rating - 1) * WAVE_HEIGHT_PER_RATING * fraction + 0.1;
        return `M${x} ${12 - height / 2}v${height}`;
      });
      return <Path d={barPaths.join('')} strokeWidth={2} />;
    }
  }
}

/** A face, battery, plate or sound wave. The shape, not the colour, shows the rating. */
export function RatingIcon({
  scale,
  rating,
  size,
  color = 'wellbeing',
}: RatingIconProps): ReactElement {
  const tint = useAppTheme().colors[color];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={tint}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <RatingShape scale={scale} rating={rating} tint={tint} />
    </Svg>
  );
}

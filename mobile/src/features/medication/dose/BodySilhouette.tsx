import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '@/design';

export const SILHOUETTE_SIZE = { width: 190, height: 300 } as const;

const SILHOUETTE_PATH =
  'M104 46C104 54 106 58 114 61C122 64 137 64 145 71C154 79 156 92 159 106' +
  'C161 116 163 124 166 133C171 146 173 160 176 173C180 180 182 191 177 195' +
  'C171 198 165 189 164 177C159 164 152 152 148 139C145 129 141 119 137 109' +
  'C135 120 135 129 136 139C137 152 142 164 142 182C142 202 138 220 134 236' +
  'C134 252 130 268 126 284C129 289 134 294 130 297C125 299 115 299 111 296' +
  'C109 292 111 288 111 284C108 268 106 252 106 236C103 222 100 208 99 195' +
  'C98.5 192 97 191 95 191C93 191 91.5 192 91 195C90 208 87 222 84 236C84 252 82 268 79 284' +
  'C79 288 81 292 79 296C75 299 65 299 60 297C56 294 61 289 64 284C60 268 56 252 56 236' +
  'C52 220 48 202 48 182C48 164 53 152 54 139C55 129 55 120 53 109C49 119 45 129 42 139' +
  'C38 152 31 164 26 177C25 189 19 198 13 195C8 191 10 180 14 173C17 160 19 146 24 133' +
  'C27 124 29 116 31 106C34 92 36 79 45 71C53 64 68 64 76 61C84 58 86 54 86 46' +
  'C80 42 76 34 76 24C76 11 84 2 95 2C106 2 114 11 114 24C114 34 110 42 104 46Z';

export function BodySilhouette(): ReactElement {
  const { name, colors, borderWidth } = useAppTheme();
  const lineOpacity = name === 'highContrast' ? 1 : 0.25;
  return (
    <Svg {...SILHOUETTE_SIZE} aria-hidden>
      <Path
        d={SILHOUETTE_PATH}
        fill={colors.accentContainer}
        stroke={colors.accent}
        strokeOpacity={lineOpacity}
        strokeWidth={borderWidth}
        strokeLinejoin="round"
      />
      <Circle
        cx={SILHOUETTE_SIZE.width / 2}
        cy={146}
        r={1.5}
        fill={colors.accent}
        opacity={lineOpacity}
      />
    </Svg>
  );
}

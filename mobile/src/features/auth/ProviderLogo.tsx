import type { IdentityProvider } from '@cairnwell/core/accounts';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const LOGO_SIZE = 20;

const APPLE_PATH =
  'M12.2 7C10.9 7 9.8 6 8.1 6C5.3 6 2.6 8.4 2.6 12.7C2.6 17.6 6 23.4 8.6 23.4C10 23.4 10.7 22.5 12.4 22.5S14.7 23.4 16.2 23.4C18.4 23.4 20.6 19.7 21.4 17.4C17.5 15.6 17.2 10.6 20.8 8.3C19.7 6.7 18 6 16.5 6C14.7 6 13.4 7 12.2 7ZM12 5.6C11.8 3 14 0.6 16.6 0.4C16.8 3 14.7 5.7 12 5.6Z';

const GOOGLE_STROKES = [
  { color: '#EA4335', path: 'M18.5 5.1A9.5 9.5 0 0 0 3.5 7.7' },
  { color: '#FBBC05', path: 'M3.5 7.7A9.5 9.5 0 0 0 3.5 16.3' },
  { color: '#34A853', path: 'M3.5 16.3A9.5 9.5 0 0 0 18 19.4' },
  { color: '#4285F4', path: 'M18 19.4A9.5 9.5 0 0 0 21.5 12.2H12.2' },
];

/** `color` applies to Apple's logo; Google's has fixed colours. */
export function ProviderLogo({
  provider,
  color,
}: {
  provider: IdentityProvider;
  color: string;
}): ReactElement {
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24">
      {provider === 'apple' ? (
        <Path d={APPLE_PATH} fill={color} />
      ) : (
        GOOGLE_STROKES.map((stroke) => (
          <Path
            key={stroke.color}
            d={stroke.path}
            stroke={stroke.color}
            strokeWidth={4.6}
            fill="none"
          />
        ))
      )}
    </Svg>
  );
}

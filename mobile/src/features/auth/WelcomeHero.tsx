import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { CairnMark, createThemedStyles, spaces, Typography, useAppTheme } from '@/design';
import { authText } from '@/i18n/auth';

const MARK_SIZE = 116;
const HALO_SIZE = 232;
const HILLS_HEIGHT = 130;
/** Offset at which the mark stands on the nearest hill. */
const MARK_BOTTOM_OFFSET = 60;
const MARK_TOP_OFFSET = 44;
/** Below this window height the illustration shrinks, to leave room for the text under it. */
const COMPACT_WINDOW_HEIGHT = 760;
const COMPACT_SCALE = 0.55;

/** Farthest first, in a 400 by `HILLS_HEIGHT` view box. */
const HILLS = [
  { path: 'M0 28C50 -2 100 12 160 48S290 50 335 26S385 8 400 14V130H0Z', opacity: 0.07 },
  { path: 'M0 70C50 44 110 56 180 80S330 40 400 58V130H0Z', opacity: 0.13 },
  { path: 'M0 112C80 96 130 62 200 62S320 92 400 104V130H0Z', opacity: 0.24 },
];

/** The name, above a cairn on a hilltop. It fills the height that the screen has to spare. */
export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const scale = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_SCALE : 1;
  return (
    <View style={styles.hero}>
      <View style={styles.heading}>
        <Typography
          variant="display"
          role="heading"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          isCentered
          style={styles.name}
        >
          {authText.welcome.appName}
        </Typography>
        <Typography color="onHeader" isCentered>
          {authText.welcome.tagline}
        </Typography>
      </View>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.halo}>
          <Svg width={HALO_SIZE * scale} height={HALO_SIZE * scale} viewBox="-1 -1 2 2">
            <Circle r={1} fill={colors.onHeader} opacity={0.05} />
            <Circle r={0.74} fill={colors.onHeader} opacity={0.06} />
          </Svg>
        </View>
        <View style={styles.hills}>
          <Svg
            width="100%"
            height={HILLS_HEIGHT * scale}
            viewBox={`0 0 400 ${HILLS_HEIGHT}`}
            preserveAspectRatio="none"
          >
            {HILLS.flatMap(({ path, opacity }) => [
              <Path key={`base-${opacity}`} d={path} fill={colors.header} />,
              <Path key={`tint-${opacity}`} d={path} fill={colors.onHeader} opacity={opacity} />,
            ])}
          </Svg>
        </View>
        <View
          style={{ marginTop: MARK_TOP_OFFSET * scale, marginBottom: MARK_BOTTOM_OFFSET * scale }}
        >
          <CairnMark size={MARK_SIZE * scale} color="onHeader" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    marginTop: -spaces.xs,
    marginHorizontal: -spaces.lg,
    borderBottomLeftRadius: spaces.xxl,
    borderBottomRightRadius: spaces.xxl,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  heading: { flexGrow: 1, justifyContent: 'center', padding: spaces.sm, paddingTop: spaces.lg },
  name: { fontSize: 40, lineHeight: 52, letterSpacing: -0.8 },
  illustration: { alignItems: 'center' },
  halo: { position: 'absolute', top: 0 },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));

import type { InjectionSiteId } from '@cairnwell/core/entities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/design';
import { BodySilhouette, SILHOUETTE_SIZE } from './BodySilhouette';
import { SITE_OFFSETS } from './InjectionSiteMap';

const SCALE = 0.32;
const MARKER_SIZE = 40;

/** A decorative miniature of the body map. Adjacent text must name `site`. */
export function InjectionSiteThumbnail({ site }: { site: InjectionSiteId }): ReactElement {
  const styles = useStyles();
  const { x, y } = SITE_OFFSETS[site];
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.figure}>
        <BodySilhouette />
        <View style={[styles.marker, { left: SILHOUETTE_SIZE.width / 2 + x, top: y }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: SILHOUETTE_SIZE.width * SCALE,
    height: SILHOUETTE_SIZE.height * SCALE,
    overflow: 'hidden',
  },
  figure: { ...SILHOUETTE_SIZE, transformOrigin: 'left top', transform: [{ scale: SCALE }] },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));

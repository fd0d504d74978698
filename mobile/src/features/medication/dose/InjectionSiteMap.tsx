import { INJECTION_SITE_IDS, type InjectionSiteId } from '@cairnwell/core/entities';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  PressTarget,
  Typography,
  useIsStackedLayout,
  useAppTheme,
  spaces,
} from '@/design';
import { injectionSiteNames, medicationText } from '@/i18n/medication';
import { useServices } from '@/services';
import { BodySilhouette, SILHOUETTE_SIZE } from './BodySilhouette';

const text = medicationText.site;
const MARKER_SIZE = 26;

/** In points from the top of the centre line. The figure is a mirror image: left is on the left. */
export const SITE_OFFSETS: Record<InjectionSiteId, { x: number; y: number }> = {
  armLeft: { x: -53, y: 101 },
  armRight: { x: 53, y: 101 },
  stomachLeft: { x: -22, y: 148 },
  stomachRight: { x: 22, y: 148 },
  thighLeft: { x: -25, y: 210 },
  thighRight: { x: 25, y: 210 },
};

interface InjectionSiteMapProps {
  selectedSite: InjectionSiteId | null;
  previousSite: InjectionSiteId | null;
  /** Receives null when the selected site is tapped again. */
  onChange: (site: InjectionSiteId | null) => void;
}

export function InjectionSiteMap({
  selectedSite,
  previousSite,
  onChange,
}: InjectionSiteMapProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { system } = useServices();
  const isStacked = useIsStackedLayout();

  function toggleSite(site: InjectionSiteId): void {
    system.playHaptic('selection');
    onChange(site === selectedSite ? null : site);
  }

  return (
    <View>
      <View role="radiogroup" aria-label={text.title} style={styles.figure}>
        <BodySilhouette />
        {INJECTION_SITE_IDS.map((site) => {
          const { x, y } = SITE_OFFSETS[site];
          const siteName = injectionSiteNames[site];
          const isSelected = site === selectedSite;
          const isPrevious = site === previousSite;
          return (
            <PressTarget
              key={site}
              role="radio"
              aria-checked={isSelected}
              label={isPrevious ? text.formatLastSiteLabel(siteName) : siteName}
              onPress={() => toggleSite(site)}
              style={[styles.target, { left: SILHOUETTE_SIZE.width / 2 + x, top: y }]}
            >
              <View
                style={[
                  styles.marker,
                  isSelected ? styles.selectedMarker : isPrevious && styles.previousMarker,
                ]}
              >
                {isSelected && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
              </View>
            </PressTarget>
          );
        })}
      </View>
      <View aria-hidden style={[styles.sideLabels, !isStacked && styles.overlaidSideLabels]}>
        <Typography variant="caption">{text.left}</Typography>
        <Typography variant="caption">{text.right}</Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figure: { ...SILHOUETTE_SIZE, alignSelf: 'center' },
  target: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  selectedMarker: { backgroundColor: colors.accent },
  previousMarker: { borderStyle: 'dashed', borderColor: colors.food },
  sideLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spaces.lg,
    pointerEvents: 'none',
  },
  overlaidSideLabels: { position: 'absolute', left: spaces.lg, right: spaces.lg, top: '72%' },
}));

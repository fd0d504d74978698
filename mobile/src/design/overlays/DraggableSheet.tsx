import { BottomSheet as NativeSheet } from '@swmansion/react-native-bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isMotionReduced } from '../reducedMotion';
import { createThemedStyles } from '../theme';
import { radii, spaces } from '../tokens';

// Indices of the library's default detents: zero height, and the content's height.
const CLOSED_INDEX = 0;
const OPEN_INDEX = 1;
const SETTLE_DURATION_MS = 300;

interface DraggableSheetProps {
  /** Called after a drag has closed the sheet. It reopens unless this unmounts it. */
  onDragClose: () => void;
  children: ReactNode;
}

/** A surface as tall as `children`, at the bottom of its parent. */
export function DraggableSheet({ onDragClose, children }: DraggableSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(OPEN_INDEX);

  function handleSettle(settledIndex: number): void {
    if (settledIndex !== CLOSED_INDEX) return;
    onDragClose();
    setIndex(OPEN_INDEX);
  }

  return (
    <NativeSheet
      index={index}
      onIndexChange={setIndex}
      onSettle={handleSettle}
      topInset={insets.top + spaces.xl}
      animateIn={!isMotionReduced()}
      animateContentHeight={false}
      settleDuration={SETTLE_DURATION_MS}
      // A drag on a list or on the iOS date wheels scrolls them and never moves the sheet.
      scrollCoordination="none"
      surface={<View style={[StyleSheet.absoluteFill, styles.surface]} />}
      surfaceStyle={styles.corners}
    >
      <View style={styles.handle} />
      {children}
    </NativeSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  corners: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));

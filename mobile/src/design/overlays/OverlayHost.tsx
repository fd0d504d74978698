import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ConcealableView, IsConcealedContext } from '../components/ConcealableView';
import { DoubleTapBoundary } from '../taps/DoubleTapBoundary';
import { useIsCovered } from './useIsCovered';

interface OverlayHostProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

const IsHiddenContext = createContext(false);

/**
 * Removes the sheets and dialogs of `children` from the window while `isHidden`. Their owners stay
 * mounted, so state that is held outside a `BottomSheet` element returns with it.
 */
export function OverlayScope({
  isHidden,
  children,
}: {
  isHidden: boolean;
  children: ReactNode;
}): ReactElement {
  const isParentHidden = use(IsHiddenContext);
  return <IsHiddenContext value={isHidden || isParentHidden}>{children}</IsHiddenContext>;
}

/** Draws `children` over the whole window, and over earlier overlays, while mounted. */
export function OverlayHost({
  label,
  onRequestClose,
  children,
}: OverlayHostProps): ReactElement | null {
  const isHidden = use(IsHiddenContext);
  const isConcealed = use(IsConcealedContext);
  // An open overlay stays mounted while concealed. A new one waits, or it would be above the cover.
  const [wasPresented, setWasPresented] = useState(false);
  const isPresented = !isHidden && (wasPresented || !isConcealed);
  if (isPresented !== wasPresented) setWasPresented(isPresented);
  const isCovered = useIsCovered(isPresented);

  // A `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    if (isPresented && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isPresented]);

  if (!isPresented) return null;
  const content = (
    <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.content}>
      <ConcealableView isConcealed={isConcealed}>
        <DoubleTapBoundary>{children}</DoubleTapBoundary>
      </ConcealableView>
    </View>
  );
  // iOS can freeze when a `Modal` unmounts during its presentation, or together with a nested one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-hidden={isCovered}
      aria-label={isConcealed ? undefined : label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

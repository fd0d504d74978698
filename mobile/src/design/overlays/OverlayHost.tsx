import { createContext, use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { DoubleTapBoundary } from '../taps/DoubleTapBoundary';

interface OverlayHostProps extends Pick<ModalProps, 'animationType'> {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

const IsNestedContext = createContext(false);

/** Draws `children` over the whole window while mounted. */
export function OverlayHost({
  label,
  animationType,
  onRequestClose,
  children,
}: OverlayHostProps): ReactElement {
  const isNested = use(IsNestedContext);

  // A `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const content = (
    <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.content}>
      <DoubleTapBoundary>
        <IsNestedContext value>{children}</IsNestedContext>
      </DoubleTapBoundary>
    </View>
  );
  // When two nested modals close together, iOS dismisses only the inner one and the app freezes.
  if (isNested && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

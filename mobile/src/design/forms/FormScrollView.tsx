import { createContext, useRef, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

/** Leaves room for the error or hint below a field. */
const FIELD_MARGIN = 32;

/** Holds the field that has focus inside the nearest `FormScrollView`. */
export const FocusedFieldContext = createContext<RefObject<HostInstance | null>>({ current: null });

/** Scrolls the nearest `FormScrollView` just far enough to show a field. */
export const RevealFieldContext = createContext<((field: HostInstance | null) => void) | null>(
  null,
);

/**
 * Keeps the focused field visible when the keyboard shortens this view, as Android does itself.
 * react-native-keyboard-controller would do this too, but its root provider evaluates Reanimated
 * before Home paints, which adds about 3% to launch.
 */
export function FormScrollView({
  children,
  ...scrollViewProps
}: Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'refreshControl'>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(Infinity);

  function revealField(field: HostInstance | null): void {
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!contentView) return;
    field?.measureLayout(contentView, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_MARGIN - viewportHeight.current;
      const offset = Math.min(top, Math.max(minOffset, scrollOffset.current));
      if (offset !== scrollOffset.current) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // iOS has no back button, and its number pads have no key that closes them.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        const isShortened = nativeEvent.layout.height < viewportHeight.current;
        viewportHeight.current = nativeEvent.layout.height;
        if (Platform.OS === 'ios' && isShortened) revealField(focusedFieldRef.current);
      }}
    >
      <FocusedFieldContext value={focusedFieldRef}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </FocusedFieldContext>
    </ScrollView>
  );
}

import { createContext, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

export const IsConcealedContext = createContext(false);

interface ConcealableViewProps {
  isConcealed: boolean;
  children: ReactNode;
}

/**
 * While `isConcealed`, `children` and their sheets and dialogs cannot be seen, touched or read by
 * assistive technology. They stay mounted, so they keep their state.
 */
export function ConcealableView({ isConcealed, children }: ConcealableViewProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={isConcealed}
      style={[styles.content, isConcealed && styles.concealed]}
    >
      <IsConcealedContext value={isConcealed}>{children}</IsConcealedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy native views, and with them scroll positions and the stack.
  concealed: Platform.select({
    native: { opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton, CairnMark, MIN_TARGET_SIZE, ScreenLayout, spaces, Typography } from '@/design';

export interface StepLayoutProps {
  title: string;
  introduction: string;
  /** Without it, the mark replaces the Back button. */
  onBack?: () => unknown;
  headerTrailing?: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** One step of signing in or setting up: a question, its reason and a pinned action. */
export function StepLayout({
  title,
  introduction,
  onBack,
  headerTrailing,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  return (
    <ScreenLayout footer={footer}>
      <View style={styles.toolbar}>
        {onBack ? (
          <View style={styles.backButton}>
            <BackButton onPress={onBack} />
          </View>
        ) : (
          <CairnMark size={32} />
        )}
        {headerTrailing}
      </View>
      <View style={styles.heading}>
        <Typography variant="display" role="heading">
          {title}
        </Typography>
        <Typography color="textSecondary">{introduction}</Typography>
      </View>
      <View style={styles.content}>{children}</View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
    marginTop: spaces.sm,
  },
  backButton: { marginLeft: -spaces.md },
  heading: { gap: spaces.sm, marginBottom: spaces.sm },
  content: { gap: spaces.lg },
});

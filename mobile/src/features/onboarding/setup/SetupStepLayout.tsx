import { listIncompleteSteps } from '@cairnwell/core/setup';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { ActionButton, spaces, Typography, useIsStackedLayout } from '@/design';
import { StepLayout } from '@/features/auth';
import { onboardingText as text } from '@/i18n/onboarding';
import type { SetupFlow } from './useSetupFlow';

interface SetupStepLayoutProps {
  flow: SetupFlow;
  title: string;
  introduction: string;
  onSubmit: () => unknown;
  children: ReactNode;
}

export function SetupStepLayout({
  flow,
  title,
  introduction,
  onSubmit,
  children,
}: SetupStepLayoutProps): ReactElement {
  const { stepNumber, stepCount } = flow;
  const isLastStep = stepNumber === stepCount;
  const isStacked = useIsStackedLayout();
  const handleBackPress = useEffectEvent(() => {
    flow.openPreviousStep();
    return true;
  });
  // The steps are not routes, so Android's back button would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  /** If the user stays to correct an answer, submitting marks the fields that need it. */
  async function leaveStep(openTarget: () => Promise<boolean>): Promise<void> {
    const { draft } = flow;
    if (!(await openTarget()) && listIncompleteSteps(draft, [draft.step]).length > 0)
      await onSubmit();
  }

  return (
    <StepLayout
      title={title}
      introduction={introduction}
      onBack={flow.openPreviousStep}
      headerTrailing={
        <View style={styles.trailing}>
          {stepCount > 1 && !isStacked && (
            <Typography variant="caption">{text.formatStep(stepNumber, stepCount)}</Typography>
          )}
          <ActionButton
            label={text.skip}
            variant="plain"
            size="compact"
            onPress={() => leaveStep(flow.openNextStep)}
          />
        </View>
      }
      footer={<ActionButton label={isLastStep ? text.finish : text.continue} onPress={onSubmit} />}
    >
      {children}
      {!isLastStep && (
        <ActionButton
          label={text.importHistory}
          variant="plain"
          onPress={() => leaveStep(flow.openImport)}
        />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spaces.md },
});

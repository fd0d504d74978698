import { HABIT_TRACKERS, listHabitSettings } from '@cairnwell/core/reminders';
import { buildSetupRecords } from '@cairnwell/core/setup';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useNow } from '@/data';
import {
  RowGroup,
  SectionTitle,
  SurfaceCard,
  SwitchRow,
  trackerIcons,
  useIsStackedLayout,
} from '@/design';
import { ProfileDetailsFields, useProfileDetailsForm } from '@/features/profile';
import { onboardingText } from '@/i18n/onboarding';
import { habitNames, remindersText } from '@/i18n/reminders';
import { SetupStepLayout } from './SetupStepLayout';
import { useValuesListener } from './useAnswersForm';
import type { SetupFlow } from './useSetupFlow';

const text = onboardingText.details;

function ReminderSwitches({ flow: { draft, updateDraft } }: { flow: SetupFlow }): ReactElement {
  const { answers, enabledFeatures, reminderKinds } = draft;
  const [plan] = buildSetupRecords(draft, useNow()).plans;
  const isStacked = useIsStackedLayout();
  return (
    <RowGroup title={text.reminders}>
      {plan && (
        <SwitchRow
          icon={isStacked ? undefined : trackerIcons.medication}
          title={text.doseReminder}
          subtitle={text.formatDoseTime(plan.doseTime)}
          value={answers.remindersOn}
          onChange={(remindersOn) => updateDraft({ answers: { ...answers, remindersOn } })}
        />
      )}
      {listHabitSettings([], enabledFeatures).map(({ kind, weekdays, times }) => (
        <SwitchRow
          key={kind}
          icon={isStacked ? undefined : trackerIcons[HABIT_TRACKERS[kind]]}
          color={HABIT_TRACKERS[kind]}
          title={habitNames[kind]}
          subtitle={remindersText.formatHabitRoutine(weekdays, times)}
          value={reminderKinds.includes(kind)}
          onChange={() => updateDraft({ reminderKinds: xor(reminderKinds, [kind]) })}
        />
      ))}
    </RowGroup>
  );
}

export function DetailsStep({ flow }: { flow: SetupFlow }): ReactElement {
  const { draft, updateDraft } = flow;
  const form = useProfileDetailsForm(draft.details, null);
  useValuesListener(form, (details) => updateDraft({ details }));
  const isWeightEnabled = draft.enabledFeatures.includes('weight');
  return (
    <SetupStepLayout
      flow={flow}
      title={text.title}
      introduction={text.introduction}
      onSubmit={form.handleSubmit(flow.openNextStep)}
    >
      <ReminderSwitches flow={flow} />
      <SectionTitle>{text.aboutYou}</SectionTitle>
      <SurfaceCard>
        <ProfileDetailsFields
          form={form}
          isWeightEnabled={isWeightEnabled}
          isUnitHidden={isWeightEnabled}
        />
      </SurfaceCard>
    </SetupStepLayout>
  );
}

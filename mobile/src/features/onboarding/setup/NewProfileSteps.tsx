import type { ReactElement } from 'react';
import { DetailsStep } from './DetailsStep';
import { FeaturePickerStep } from './FeaturePickerStep';
import { MedicationStep } from './MedicationStep';
import { useSetupFlow } from './useSetupFlow';
import { WeightStep } from './WeightStep';

/** The Feature Picker, then only the questions that the chosen trackers need. */
export function NewProfileSteps(): ReactElement {
  const flow = useSetupFlow();
  switch (flow.draft.step) {
    case 'features':
      return (
        <FeaturePickerStep
          value={flow.draft.enabledFeatures}
          onChange={(enabledFeatures) => flow.updateDraft({ enabledFeatures })}
          onContinue={flow.openNextStep}
        />
      );
    case 'medication':
      return <MedicationStep flow={flow} />;
    case 'weight':
      return <WeightStep flow={flow} />;
    case 'details':
      return <DetailsStep flow={flow} />;
  }
}

import {
  SYMPTOM_SEVERITIES,
  type SymptomEntry,
  type SymptomSeverity,
} from '@cairnwell/core/entities';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/data';
import {
  ActionButton,
  FormEntryTimeField,
  FormOptionField,
  FormTextField,
  IconButton,
  ScreenLayout,
  spaces,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
  WrapRow,
} from '@/design';
import { EntryDayNotice } from '@/features/common';
import { commonText } from '@/i18n/common';
import { symptomText as text } from '@/i18n/symptoms';
import { severityNames, wellbeingText } from '@/i18n/wellbeing';
import { HelpLinks } from '../HelpLinks';
import { SymptomChoiceField } from './SymptomChoiceField';
import { useSymptomForm } from './useSymptomForm';

function SeverityButtons({
  onPress,
}: {
  onPress: (severity: SymptomSeverity) => unknown;
}): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <>
      <Typography variant="captionStrong" isCentered>
        {text.severityPrompt}
      </Typography>
      <WrapRow style={isStacked && styles.denseRow}>
        {SYMPTOM_SEVERITIES.map((severity) => (
          <ActionButton
            key={severity}
            label={severityNames[severity]}
            accessibilityLabel={text.formatSaveAs(severityNames[severity])}
            onPress={() => onPress(severity)}
            style={[styles.button, !isStacked && styles.equalButton]}
          />
        ))}
      </WrapRow>
    </>
  );
}

export function SymptomForm({ entry }: { entry?: SymptomEntry }): ReactElement {
  const today = useToday();
  const { control, submitForm, submitWithSeverity, removeEntry } = useSymptomForm(entry);
  const choiceCard = (
    <SurfaceCard>
      <SymptomChoiceField control={control} storedChoice={entry} />
    </SurfaceCard>
  );
  return (
    <ScreenLayout
      title={entry ? text.editTitle : text.add}
      headerIconButton={
        entry && (
          <IconButton
            label={text.remove}
            icon={Trash}
            color="error"
            onPress={() => removeEntry(entry.id)}
          />
        )
      }
      footer={
        entry ? (
          <ActionButton label={commonText.save} onPress={submitForm} />
        ) : (
          <SeverityButtons onPress={submitWithSeverity} />
        )
      }
    >
      <EntryDayNotice control={control} name="entryTime" />
      {!entry && choiceCard}
      <SurfaceCard>
        {entry && (
          <FormOptionField
            control={control}
            name="severity"
            label={text.severity}
            appearance="segments"
            options={SYMPTOM_SEVERITIES.map((value) => ({ value, label: severityNames[value] }))}
          />
        )}
        <FormEntryTimeField control={control} name="entryTime" today={today} />
        <FormTextField
          control={control}
          name="note"
          label={wellbeingText.note}
          placeholder={wellbeingText.notePlaceholder}
          multiline
        />
      </SurfaceCard>
      {entry && choiceCard}
      <HelpLinks />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  denseRow: { gap: spaces.xs },
  button: { flexGrow: 1, paddingHorizontal: spaces.xs },
  equalButton: { flexBasis: 0 },
});

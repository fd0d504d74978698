import { HELPLINES, type HelplineName } from '@cairnwell/core/helplines';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useIsTrackerEnabled } from '@/data';
import {
  ActionButton,
  CardHeader,
  RowGroup,
  ScreenLayout,
  SurfaceCard,
  Typography,
} from '@/design';
import { helplineText, helpText } from '@/i18n/help';
import { HelplineRow } from './HelplineRow';
import { useOpenContact } from './useOpenContact';

const SECTIONS: readonly { title: string; helplineNames: readonly HelplineName[] }[] = [
  { title: helpText.sections.urgent, helplineNames: ['nhs111', 'northernIrelandUrgentCare'] },
  { title: helpText.sections.distress, helplineNames: ['samaritans', 'lifeline'] },
  {
    title: helpText.sections.eating,
    helplineNames: ['beatEngland', 'beatScotland', 'beatWales', 'beatNorthernIreland'],
  },
  { title: helpText.sections.sideEffects, helplineNames: ['yellowCard'] },
];

export function HelpScreen(): ReactElement {
  const openContact = useOpenContact();
  const isMedicationEnabled = useIsTrackerEnabled('medication');
  return (
    <ScreenLayout title={helpText.title}>
      <SurfaceCard>
        <CardHeader icon={Siren} color="error" title={helplineText.emergency.title} />
        <Typography color="textSecondary">{helplineText.emergency.subtitle}</Typography>
        <ActionButton
          icon={Phone}
          label={helpText.formatCall(HELPLINES.emergency.contact)}
          onPress={() => openContact(HELPLINES.emergency)}
        />
      </SurfaceCard>
      {SECTIONS.map(({ title, helplineNames }) => (
        <RowGroup key={title} title={title}>
          {helplineNames.map((name) => (
            <HelplineRow key={name} name={name} />
          ))}
        </RowGroup>
      ))}
      <Typography variant="caption" isCentered>
        {isMedicationEnabled ? helpText.footnote : helpText.neutralFootnote}
      </Typography>
    </ScreenLayout>
  );
}

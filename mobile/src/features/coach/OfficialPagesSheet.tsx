import { listOfficialPages, OFFICIAL_PAGES } from '@cairnwell/core/helplines';
import { findCurrentPlan } from '@cairnwell/core/medication';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTrackerEnabled, useRecords, useToday } from '@/data';
import { BottomSheet, MenuRow } from '@/design';
import { useOpenContact } from '@/features/help';
import { coachText, officialPageText } from '@/i18n/coach';

interface OfficialPagesSheetProps {
  questionText: string;
  onClose: () => void;
}

/** Pages about the medicine in the question or the plan come first. */
export function OfficialPagesSheet({
  questionText,
  onClose,
}: OfficialPagesSheetProps): ReactElement {
  const openContact = useOpenContact();
  const plan = findCurrentPlan(useRecords('medicationPlan').records, useToday());
  const drugName = useIsTrackerEnabled('medication') && plan ? plan.drugName : '';
  return (
    <BottomSheet title={coachText.refusal.pagesTitle} onClose={onClose}>
      <View>
        {listOfficialPages(`${questionText} ${drugName}`).map((name) => (
          <MenuRow
            key={name}
            {...officialPageText[name]}
            icon={ExternalLink}
            onPress={() =>
              openContact({
                url: OFFICIAL_PAGES[name].url,
                contact: officialPageText[name].subtitle,
              })
            }
          />
        ))}
      </View>
    </BottomSheet>
  );
}

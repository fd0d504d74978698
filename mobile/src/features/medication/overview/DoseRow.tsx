import type { DoseEntry, MedicineForm } from '@cairnwell/core/entities';
import { formatMedicine } from '@cairnwell/core/medication';
import type { LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MenuRow, spaces, Tag, useIsStackedLayout, WrapRow } from '@/design';
import { injectionSiteNames, medicationText } from '@/i18n/medication';
import { formatDoseTime } from '../formatDoseTime';
import { medicineFormIcons } from '../medicineFormIcons';

const text = medicationText.log;

interface DoseRowProps {
  dose: DoseEntry;
  medicineForm: MedicineForm;
  /** False for a skip that was repeated, or whose dose was taken after all. */
  isCounted: boolean;
  isDouble: boolean;
  today: LocalDate;
}

export function DoseRow({
  dose,
  medicineForm,
  isCounted,
  isDouble,
  today,
}: DoseRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const isSkipped = dose.status === 'skipped';
  const icon = isSkipped ? CircleSlash : medicineFormIcons[medicineForm];
  const title = formatDoseTime(dose, today);
  const details = [
    formatMedicine(dose),
    dose.injectionSite && injectionSiteNames[dose.injectionSite],
    dose.skipReason,
    dose.note,
  ].filter(Boolean);
  const tags = [
    isSkipped && (isCounted ? text.skipped : text.replacedSkip),
    isDouble && text.double,
    dose.source !== 'app' && text.sources[dose.source],
  ].filter((tag) => tag !== false);
  return (
    <MenuRow
      title={title}
      subtitle={details.join(' · ')}
      icon={isStacked ? undefined : icon}
      color={isSkipped ? 'textSecondary' : 'medication'}
      accessibilityLabel={[title, ...details, ...tags].join(', ')}
      onPress={() => router.navigate({ pathname: '/medication/dose', params: { id: dose.id } })}
    >
      {tags.length > 0 && (
        <WrapRow style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} tone={tag === text.double ? 'accent' : 'neutral'} />
          ))}
        </WrapRow>
      )}
    </MenuRow>
  );
}

const styles = StyleSheet.create({ tags: { gap: spaces.xs, marginTop: spaces.xs } });

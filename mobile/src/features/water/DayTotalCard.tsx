import type { WaterEntry } from '@cairnwell/core/entities';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { findLastWrittenDrink, sumWaterMl } from '@cairnwell/core/water';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { deleteRecord, useProfile } from '@/data';
import { ActionButton, SurfaceCard, Typography } from '@/design';
import { useSaveChanges } from '@/features/common';
import { waterText } from '@/i18n/water';
import { GoalGauge } from './GoalGauge';

function UndoDrinkButton({ entry }: { entry: WaterEntry }): ReactElement {
  const amount = formatDrinkVolume(entry.ml, useProfile().volumeUnit);
  const saveChanges = useSaveChanges();
  return (
    <ActionButton
      label={waterText.formatUndoLast(amount)}
      icon={Undo}
      variant="tonal"
      size="compact"
      onPress={() =>
        saveChanges([deleteRecord('waterEntry', entry.id)], {
          message: waterText.formatRemoved(amount),
        })
      }
      style={styles.undoButton}
    />
  );
}

export function DayTotalCard({ entries }: { entries: readonly WaterEntry[] }): ReactElement {
  const { waterGoalMl, volumeUnit } = useProfile();
  const totalMl = sumWaterMl(entries, volumeUnit);
  const lastEntry = findLastWrittenDrink(entries);
  return (
    <SurfaceCard>
      <GoalGauge totalMl={totalMl} size="large" />
      <Typography variant="label" isCentered>
        {totalMl >= waterGoalMl
          ? waterText.goalReached
          : waterText.formatRemaining(formatDrinkVolume(waterGoalMl - totalMl, volumeUnit))}
      </Typography>
      {lastEntry && <UndoDrinkButton entry={lastEntry} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ undoButton: { alignSelf: 'center', maxWidth: '100%' } });

import type { LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import {
  calculateRemainingMl,
  findLastAddedDrink,
  sumWaterMl,
  type Drink,
} from '@cairnwell/core/water';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { deleteRecord, useProfile } from '@/data';
import { ActionButton, SurfaceCard, Typography } from '@/design';
import { useSaveChanges } from '@/features/common';
import { waterText } from '@/i18n/water';
import { GoalGauge } from './GoalGauge';
import { useWaterGoalMl } from './useWaterGoalMl';

function UndoDrinkButton({ drink }: { drink: Drink }): ReactElement {
  const amount = formatDrinkVolume(drink.ml, useProfile().volumeUnit);
  const saveChanges = useSaveChanges();
  return (
    <ActionButton
      label={waterText.formatUndoLast(amount)}
      icon={Undo}
      variant="tonal"
      size="compact"
      onPress={() =>
        saveChanges([deleteRecord(drink.foodEntry ? 'foodEntry' : 'waterEntry', drink.id)], {
          message: waterText.formatRemoved(drink.name ?? amount),
        })
      }
      style={styles.undoButton}
    />
  );
}

interface DayTotalCardProps {
  drinks: readonly Drink[];
  date: LocalDate;
}

export function DayTotalCard({ drinks, date }: DayTotalCardProps): ReactElement {
  const { volumeUnit } = useProfile();
  const goalMl = useWaterGoalMl(date);
  const totalMl = sumWaterMl(drinks, volumeUnit);
  const remainingMl = calculateRemainingMl(totalMl, goalMl, volumeUnit);
  const lastDrink = findLastAddedDrink(drinks);
  return (
    <SurfaceCard>
      <GoalGauge totalMl={totalMl} goalMl={goalMl} size="large" />
      <Typography variant="label" isCentered>
        {remainingMl === 0
          ? waterText.goalReached
          : waterText.formatRemaining(formatDrinkVolume(remainingMl, volumeUnit))}
      </Typography>
      {lastDrink && <UndoDrinkButton drink={lastDrink} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ undoButton: { alignSelf: 'center', maxWidth: '100%' } });

import type { CheckinScale } from '@cairnwell/core/wellbeing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayRecords, useToday } from '@/data';
import { ActionButton, spaces, Typography } from '@/design';
import { TrackerCard } from '@/features/common';
import { formatRatingPhrase, wellbeingText } from '@/i18n/wellbeing';
import { openCheckin } from './openCheckin';
import { RatingIcon } from './RatingIcon';

function RatingLine({ scale, rating }: { scale: CheckinScale; rating: number }): ReactElement {
  return (
    <View style={styles.line}>
      <RatingIcon scale={scale} rating={rating} size={20} />
      <Typography variant="captionStrong">{formatRatingPhrase(scale, rating)}</Typography>
    </View>
  );
}

export function WellbeingCard(): ReactElement {
  const [checkin] = useDayRecords('wellbeingCheckin', useToday()).records;
  return (
    // At half width the title leaves no room for the chevron.
    <TrackerCard tracker="wellbeing" href="/wellbeing" trailing={false}>
      {checkin ? (
        <View style={styles.lines}>
          {checkin.mood !== null && <RatingLine scale="mood" rating={checkin.mood} />}
          {checkin.energy !== null && <RatingLine scale="energy" rating={checkin.energy} />}
        </View>
      ) : (
        <>
          <Typography variant="caption">{wellbeingText.prompt}</Typography>
          <ActionButton
            label={wellbeingText.checkIn}
            variant="tonal"
            size="compact"
            onPress={() => openCheckin()}
          />
        </>
      )}
    </TrackerCard>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spaces.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
});

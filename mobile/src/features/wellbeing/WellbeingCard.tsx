import { CHECKIN_SCALES, type CheckinScale } from '@cairnwell/core/wellbeing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayRecords, useToday } from '@/data';
import { ActionButton, MIN_TARGET_SIZE, spaces, Typography } from '@/design';
import { TrackerCard } from '@/features/common';
import { symptomText } from '@/i18n/symptoms';
import { formatRatingPhrase, wellbeingText } from '@/i18n/wellbeing';
import { openCheckin } from './openCheckin';
import { openSymptom } from './openSymptom';
import { RatingIcon } from './RatingIcon';

const MAX_LINE_COUNT = 2;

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
  const ratings = CHECKIN_SCALES.flatMap((scale) => {
    const rating = checkin?.[scale];
    return rating ? { scale, rating } : [];
  });
  return (
    // At half width the title leaves no room for the chevron.
    <TrackerCard tracker="wellbeing" href="/wellbeing" trailing={false}>
      <View style={styles.content}>
        {checkin ? (
          <View style={styles.lines}>
            {ratings.slice(0, MAX_LINE_COUNT).map((line) => (
              <RatingLine key={line.scale} {...line} />
            ))}
            {ratings.length === 0 && (
              <Typography variant="caption">{wellbeingText.checkedIn}</Typography>
            )}
          </View>
        ) : (
          <ActionButton
            label={wellbeingText.checkIn}
            variant="tonal"
            size="compact"
            onPress={() => openCheckin()}
          />
        )}
        <ActionButton
          label={symptomText.shortAdd}
          accessibilityLabel={symptomText.add}
          variant="tonal"
          size="compact"
          onPress={() => openSymptom()}
        />
      </View>
    </TrackerCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spaces.sm },
  lines: { gap: spaces.xs, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
});

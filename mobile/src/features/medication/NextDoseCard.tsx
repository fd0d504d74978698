import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AdaptiveRow, spaces, Typography, useIsStackedLayout } from '@/design';
import { SimpleTrackerCard, TrackerCard } from '@/features/common';
import { medicineFormIcons } from './medicineFormIcons';
import { ImminentReviewRow } from './reviews/ReviewRows';
import { ExpiryNotice } from './supply/ExpiryNotice';
import { TakenMark } from './TakenMark';
import { useNextDoseSummary } from './useNextDoseSummary';

/** "Yesterday, 20:00" fits beside the button; a full date needs the card's width. */
const MAX_INLINE_HEADLINE_LENGTH = 16;

export function NextDoseCard(): ReactElement {
  const { title, headline, detail, note, form, isTakenToday, action } = useNextDoseSummary();
  const isStacked = useIsStackedLayout();
  const isHeadlineInline = !action || headline.length <= MAX_INLINE_HEADLINE_LENGTH;
  const headlineText = <Typography variant="title">{headline}</Typography>;
  return (
    <>
      <TrackerCard
        tracker="medication"
        title={title}
        icon={form && medicineFormIcons[form]}
        href="/medication"
      >
        <View style={styles.summary}>
          {!isHeadlineInline && headlineText}
          <AdaptiveRow distribution="spread">
            <View style={styles.text}>
              {isHeadlineInline && headlineText}
              <Typography variant="caption">{detail}</Typography>
            </View>
            {action ? (
              <ActionButton {...action} size="compact" />
            ) : (
              isTakenToday && !isStacked && <TakenMark />
            )}
          </AdaptiveRow>
        </View>
        {note ? (
          <Typography variant="caption" color="text">
            {note}
          </Typography>
        ) : null}
        <ExpiryNotice />
      </TrackerCard>
      <ImminentReviewRow />
    </>
  );
}

export function SimpleNextDoseCard(): ReactElement {
  const { title, headline, detail, note, action } = useNextDoseSummary();
  return (
    <>
      <SimpleTrackerCard
        title={title}
        value={headline}
        detail={note ?? detail}
        href="/medication"
        action={action}
      />
      <ImminentReviewRow />
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spaces.xs }, text: { flexShrink: 1 } });

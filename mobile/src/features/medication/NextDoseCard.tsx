import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AdaptiveRow, spaces, Typography, useIsStackedLayout } from '@/design';
import { SimpleTrackerCard, TrackerCard } from '@/features/common';
import { ImminentReviewRow } from './reviews/ReviewRows';
import { ExpiryNotice } from './supply/ExpiryNotice';
import { TakenMark } from './TakenMark';
import { useHomeDoseSummary } from './useNextDoseSummary';

/** "Yesterday, 20:00" fits beside the button; a full date needs the card's width. */
const MAX_INLINE_HEADLINE_LENGTH = 16;

export function NextDoseCard(): ReactElement {
  const { title, headline, detail, note, icon, isTakenToday, action } = useHomeDoseSummary();
  const isStacked = useIsStackedLayout();
  const isHeadlineInline = !action || headline.length <= MAX_INLINE_HEADLINE_LENGTH;
  const headlineText = <Typography variant="title">{headline}</Typography>;
  return (
    <>
      <TrackerCard tracker="medication" title={title} icon={icon} href="/medication">
        <View style={styles.summary}>
          {!isHeadlineInline && headlineText}
          <AdaptiveRow distribution="spread">
            <View style={styles.text}>
              {isHeadlineInline && headlineText}
              {detail ? <Typography variant="caption">{detail}</Typography> : null}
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
  const { title, headline, detail, note, action } = useHomeDoseSummary();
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

import type { WellbeingCheckin } from '@cairnwell/core/entities';
import { formatRelativeDate, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/data';
import { MenuRow, spaces, Tag, Typography, WrapRow } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { formatRatings, listCheckinTags } from '@/i18n/wellbeing';
import { openCheckin } from '../openCheckin';

interface CheckinRowProps {
  checkin: WellbeingCheckin;
  today: LocalDate;
}

export function CheckinRow({ checkin, today }: CheckinRowProps): ReactElement {
  const title = formatRelativeDate(checkin.date, today);
  const ratings = formatRatings(checkin);
  const tags = listCheckinTags(checkin, useProfile().tracksPeriodDays);
  return (
    <MenuRow
      title={title}
      subtitle={ratings}
      accessibilityLabel={joinLabelParts(title, ratings, ...tags, checkin.note)}
      onPress={() => openCheckin(checkin.date)}
    >
      {tags.length > 0 && (
        <WrapRow style={styles.detail}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </WrapRow>
      )}
      {checkin.note ? (
        <Typography variant="caption" color="text" numberOfLines={2} style={styles.detail}>
          {checkin.note}
        </Typography>
      ) : null}
    </MenuRow>
  );
}

const styles = StyleSheet.create({ detail: { gap: spaces.xs, marginTop: spaces.xs } });

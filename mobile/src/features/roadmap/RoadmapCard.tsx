import type { RoadmapItem, RoadmapStatus } from '@cairnwell/core/roadmap';
import { formatDayAndMonth, toLocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hammer from 'lucide-react-native/icons/hammer';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data';
import {
  IconBadge,
  PressTarget,
  spaces,
  SurfaceCard,
  Tag,
  Typography,
  WrapRow,
  type ColorName,
} from '@/design';
import { joinDetails, joinLabelParts } from '@/i18n/common';
import { moderationText } from '@/i18n/moderation';
import { roadmapFilterNames, roadmapText } from '@/i18n/roadmap';
import { ItemToggles } from './ItemToggles';

const STATUS_BADGES: Record<RoadmapStatus, { icon: LucideIcon; color: ColorName }> = {
  suggested: { icon: Lightbulb, color: 'food' },
  planned: { icon: CalendarCheck, color: 'water' },
  inProgress: { icon: Hammer, color: 'weight' },
  shipped: { icon: CircleCheck, color: 'movement' },
  declined: { icon: CircleMinus, color: 'textSecondary' },
};

interface RoadmapCardProps {
  item: RoadmapItem;
  /** Shows the whole text. Otherwise the card shows its start and opens the item. */
  isExpanded?: boolean;
}

export function RoadmapCard({ item, isExpanded = false }: RoadmapCardProps): ReactElement {
  const badge = STATUS_BADGES[item.status];
  const statusName = roadmapFilterNames[item.status];
  const updateText = item.hasUnreadUpdate && roadmapText.item.update;
  const dateText = formatDayAndMonth(toLocalDate(item.createdAt), useToday());
  const byline = joinDetails(moderationText.formatByline(item.author), dateText);
  const content = (
    <>
      <WrapRow style={styles.statusRow}>
        <IconBadge {...badge} />
        <Typography variant="captionStrong" color={badge.color} style={styles.statusName}>
          {statusName}
        </Typography>
        {updateText && (
          <View>
            <Tag label={updateText} tone="accent" />
          </View>
        )}
      </WrapRow>
      <Typography
        variant={isExpanded ? 'title' : 'label'}
        role={isExpanded ? 'heading' : undefined}
      >
        {item.title}
      </Typography>
      <Typography
        color={isExpanded ? 'text' : 'textSecondary'}
        numberOfLines={isExpanded ? undefined : 2}
      >
        {item.body}
      </Typography>
      <Typography variant="caption">{byline}</Typography>
    </>
  );
  return (
    <SurfaceCard>
      {isExpanded ? (
        content
      ) : (
        <PressTarget
          label={joinLabelParts(statusName, updateText, item.title, item.body, byline)}
          onPress={() => router.navigate(`/roadmap/${item.id}`)}
          style={styles.summary}
        >
          {content}
        </PressTarget>
      )}
      {/* The key stops a recycled list cell from inheriting another item's pending toggle. */}
      <ItemToggles key={item.id} item={item} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spaces.xs },
  statusRow: { alignItems: 'center', marginBottom: spaces.xs },
  statusName: { flexGrow: 1 },
});

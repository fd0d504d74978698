import type { Tracker } from '@cairnwell/core/entities';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { CardHeader, createPressHandler, spaces, SurfaceCard, trackerIcons } from '@/design';
import { trackerNames } from '@/i18n/common';

interface TrackerCardProps {
  tracker: Tracker;
  /** Defaults to the tracker's name. */
  title?: string;
  icon?: LucideIcon;
  href: Href;
  /** Replaces the header's chevron. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A Home card. A tap anywhere opens `href`; assistive technology reaches it through the header. */
export function TrackerCard({
  tracker,
  title,
  icon,
  href,
  trailing,
  children,
}: TrackerCardProps): ReactElement {
  const cardTitle = title ?? trackerNames[tracker];
  const openTracker = (): void => router.navigate(href);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={createPressHandler(openTracker)}
      style={styles.container}
    >
      <SurfaceCard role="group" aria-label={cardTitle} style={styles.card}>
        <CardHeader
          title={cardTitle}
          icon={icon ?? trackerIcons[tracker]}
          color={tracker}
          trailing={trailing}
          onPress={openTracker}
        />
        {children}
      </SurfaceCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spaces.sm },
});

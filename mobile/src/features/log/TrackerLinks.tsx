import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { MenuRow, RowGroup, useHasBeenFocused } from '@/design';
import { logText } from '@/i18n/log';
import type { EnabledLog } from './trackerLogs';

/** Reaches every tracker, also one that has no card on Simple Home. */
export function TrackerLinks({ logs }: { logs: readonly EnabledLog[] }): ReactElement | null {
  // The links are usually below the fold, so they render after the first frame.
  const hasPainted = useDeferredValue(useHasBeenFocused(), false);
  if (!hasPainted) return null;
  return (
    <RowGroup title={logText.linksTitle}>
      {logs.flatMap(({ tracker, links }) =>
        links.map(({ title, icon, href }) => (
          <MenuRow
            key={title}
            title={title}
            icon={icon}
            color={tracker}
            onPress={() => router.navigate(href)}
          />
        )),
      )}
    </RowGroup>
  );
}

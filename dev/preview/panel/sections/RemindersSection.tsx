import type { ReminderTrigger } from '@cairnwell/core/reminders';
import { formatRelativeDateTime, type LocalDate } from '@cairnwell/core/time';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useToday } from '@/data';
import { formatIsoWeekday } from '@/i18n/reminders';
import { NotificationTray } from './NotificationTray';
import type { SectionProps } from './sectionProps';

const COLLAPSED_ROW_COUNT = 4;

function formatTrigger(trigger: ReminderTrigger, today: LocalDate): string {
  if (trigger.type === 'date') return formatRelativeDateTime(trigger.timestamp, today);
  return `Every ${trigger.type === 'daily' ? 'day' : formatIsoWeekday(trigger.weekday)}, ${trigger.time}`;
}

/** Repeating triggers sort first. */
function getSortKey(trigger: ReminderTrigger): number {
  return trigger.type === 'date' ? trigger.timestamp : 0;
}

export function RemindersSection({ services }: SectionProps): ReactElement {
  const { notifications, backgroundRefresh } = services;
  const today = useToday();
  const [refreshStatus, setRefreshStatus] = useState('');
  const { pending } = useStore(notifications.state);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotifications = [...pending]
    .sort((first, second) => getSortKey(first.trigger) - getSortKey(second.trigger))
    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);

  async function runRefresh(): Promise<void> {
    setRefreshStatus('Running…');
    setRefreshStatus((await backgroundRefresh.runRefresh()) ? 'Finished' : 'Failed');
  }

  return (
    <>
      <NotificationTray services={services} />
      <p>
        {pending.length > 0 ? `${pending.length} pending. Press one to fire it.` : 'None pending.'}
      </p>
      {visibleNotifications.map(({ id, title, body, trigger }) => (
        <button
          key={id}
          type="button"
          style={{ textAlign: 'left' }}
          onClick={() => notifications.fireNotification(id)}
        >
          {formatTrigger(trigger, today)}
          <br />
          <small>
            {title}: {body}
          </small>
        </button>
      ))}
      {pending.length > COLLAPSED_ROW_COUNT && (
        <button type="button" aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Show fewer' : 'Show all'}
        </button>
      )}
      <div className="row">
        <button type="button" onClick={() => void runRefresh()}>
          Run background refresh
        </button>
        <small aria-live="polite">{refreshStatus}</small>
      </div>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { remindersText } from '@/i18n/reminders';
import type { SectionProps } from './sectionProps';

const ACTIONS = ['taken', 'snooze'] as const;

/** The delivered notifications, with their buttons. */
export function NotificationTray({
  services: { notifications, system },
}: Pick<SectionProps, 'services'>): ReactElement {
  const { delivered } = useStore(notifications.state);
  const [isForeground, setIsForeground] = useState(true);
  return (
    <>
      {delivered.map(({ id, title, body, hasActions }) => (
        <div
          key={id}
          role="group"
          aria-label="Delivered notification"
          style={{ display: 'grid', gap: 8 }}
        >
          <p>
            <strong>{title}</strong>
            <br />
            {body}
          </p>
          <div style={{ display: 'flex', gap: 8 }}>
            {hasActions &&
              ACTIONS.map((action) => (
                <button
                  key={action}
                  type="button"
                  className="primary"
                  onClick={() =>
                    void notifications.sendResponse({
                      id,
                      action,
                      deliveryId: system.createId(),
                      isForeground,
                    })
                  }
                >
                  {remindersText.actions[action]}
                </button>
              ))}
            <button type="button" onClick={() => notifications.tapNotification(id)}>
              Open
            </button>
          </div>
        </div>
      ))}
      {delivered.some(({ hasActions }) => hasActions) && (
        <label className="row">
          Answer in the background
          <input
            type="checkbox"
            checked={!isForeground}
            onChange={() => setIsForeground(!isForeground)}
          />
        </label>
      )}
    </>
  );
}

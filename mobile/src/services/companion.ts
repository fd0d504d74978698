import type { CompanionSnapshot } from '@cairnwell/core/companion';
import type { Unsubscribe } from './system';

export interface WidgetService {
  /** Stores `snapshot` where the Home Screen widgets read it, and redraws them. */
  publishSnapshot(snapshot: CompanionSnapshot): Promise<void>;
}

/** An unvalidated event from the watch. */
export interface InboxMessage {
  name: string;
  json: string;
}

export interface WatchService {
  isPaired(): Promise<boolean>;
  /** Replaces any undelivered snapshot. It reaches the watch when one is paired and in range. */
  publishSnapshot(snapshot: CompanionSnapshot): Promise<void>;
  /** A message stays on disk, also across launches, until it is removed. The order is arbitrary. */
  listInboxMessages(): Promise<InboxMessage[]>;
  removeInboxMessage(name: string): Promise<void>;
  subscribeToInbox(listener: () => void): Unsubscribe;
}

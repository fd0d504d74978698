import type { ComponentType } from 'react';
import { AccountSection } from './AccountSection';
import { AppLockSection } from './AppLockSection';
import { CameraSection } from './CameraSection';
import { HealthStoreSection } from './HealthStoreSection';
import { LocationSection } from './LocationSection';
import { NetworkSection } from './NetworkSection';
import { PermissionsSection } from './PermissionsSection';
import { RemindersSection } from './RemindersSection';
import type { SectionProps } from './sectionProps';
import { SpeechSection } from './SpeechSection';
import { WatchSection } from './WatchSection';
import { WidgetsSection } from './WidgetsSection';

export const PANEL_SECTIONS: readonly { title: string; Section: ComponentType<SectionProps> }[] = [
  { title: 'Account', Section: AccountSection },
  { title: 'Network', Section: NetworkSection },
  { title: 'Watch', Section: WatchSection },
  { title: 'Widgets', Section: WidgetsSection },
  { title: 'Permissions', Section: PermissionsSection },
  { title: 'Health samples', Section: HealthStoreSection },
  { title: 'Routes and maps', Section: LocationSection },
  { title: 'Reminders', Section: RemindersSection },
  { title: 'Speech', Section: SpeechSection },
  { title: 'Camera', Section: CameraSection },
  { title: 'App lock', Section: AppLockSection },
];

import type { LocalDate } from '@cairnwell/core/time';
import type { EnabledLog } from '../trackerLogs';

export interface DiaryProps {
  logs: readonly EnabledLog[];
  /** The day shown, which is never after `today`. */
  date: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

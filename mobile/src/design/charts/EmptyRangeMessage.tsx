import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { chartText } from '@/i18n/charts';
import { StatusMessage } from '../components/StatusMessage';

export function EmptyRangeMessage(): ReactElement {
  return <StatusMessage icon={CalendarRange} {...chartText.emptyRange} />;
}

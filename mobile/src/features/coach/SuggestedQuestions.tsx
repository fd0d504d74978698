import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow, RowGroup, trackerIcons } from '@/design';
import { coachText, suggestedQuestions } from '@/i18n/coach';
import { CoachGreeting } from './CoachGreeting';

export function SuggestedQuestions({
  onSelect,
}: {
  onSelect: (text: string) => unknown;
}): ReactElement {
  const { enabledFeatures } = useProfile();
  return (
    <>
      <CoachGreeting {...coachText.welcome} />
      <RowGroup>
        {suggestedQuestions
          .filter(({ tracker }) => !tracker || enabledFeatures.includes(tracker))
          .map(({ text, tracker }) => (
            <MenuRow
              key={text}
              icon={tracker ? trackerIcons[tracker] : Sprout}
              color={tracker}
              title={text}
              onPress={() => onSelect(text)}
            />
          ))}
      </RowGroup>
    </>
  );
}

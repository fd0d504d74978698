import { HELPLINES, type HelplineName } from '@cairnwell/core/helplines';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { IconBadge, MenuRow, Typography } from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { helplineText, helpText } from '@/i18n/help';
import { useOpenContact } from './useOpenContact';

export function HelplineRow({ name }: { name: HelplineName }): ReactElement {
  const openContact = useOpenContact();
  const helpline = HELPLINES[name];
  const { title, subtitle } = helplineText[name];
  const isPhoneLine = helpline.url.startsWith('tel:');
  const formatAction = isPhoneLine ? helpText.formatCall : helpText.formatOpen;
  return (
    <MenuRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={formatAction(joinLabelParts(title, subtitle, helpline.contact))}
      trailing={<IconBadge icon={isPhoneLine ? Phone : ExternalLink} />}
      onPress={() => openContact(helpline)}
    >
      {isPhoneLine && (
        <Typography variant="label" color="accent">
          {helpline.contact}
        </Typography>
      )}
    </MenuRow>
  );
}

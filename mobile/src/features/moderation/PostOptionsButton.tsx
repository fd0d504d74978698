import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/design';
import { moderationText } from '@/i18n/moderation';
import { PostOptionsSheet, type PostOptions } from './PostOptionsSheet';

export function PostOptionsButton(options: PostOptions): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={moderationText.options} icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && <PostOptionsSheet {...options} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { commonText } from '@/i18n/common';
import { IconButton } from '../components/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField({
  onClear,
  ...fieldProps
}: TextFieldProps & { value: string; onClear: () => void }): ReactElement {
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      placeholder={fieldProps.label}
      icon={Search}
      enterKeyHint="search"
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            label={commonText.clearSearch}
            icon={X}
            color="textSecondary"
            onPress={onClear}
          />
        )
      }
    />
  );
}

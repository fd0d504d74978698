import { useEffect } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '@/services';

export interface MemoryPicker {
  DateTimePicker: DateTimePicker;
  /** Returns the mounted picker's props, so that a test can call `onConfirm` or `onDismiss`. */
  getOpenPicker: () => DateTimePickerProps;
}

export function createMemoryPicker(): MemoryPicker {
  const mountedProps = new Set<DateTimePickerProps>();

  function MemoryDateTimePicker(props: DateTimePickerProps): null {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }

  function getOpenPicker(): DateTimePickerProps {
    const [props] = mountedProps;
    if (!props) throw new Error('no DateTimePicker is mounted');
    return props;
  }

  return { DateTimePicker: MemoryDateTimePicker, getOpenPicker };
}

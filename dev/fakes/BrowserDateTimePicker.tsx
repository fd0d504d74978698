import { toLocalDate, toLocalTime, toTimestamp } from '@cairnwell/core/time';
import { useRef, type ReactElement } from 'react';
import { ActionButton, BottomSheet, fontFamilies, radii, spaces, useAppTheme } from '@/design';
import type { DateTimePickerProps } from '@/services';

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { colors, borderWidth, name: themeName } = useAppTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const initialParts = { date: toLocalDate(value.getTime()), time: toLocalTime(value.getTime()) };
  const latestDate = maximumDate ? toLocalDate(maximumDate.getTime()) : '9999-12-31';

  function confirmValue(): void {
    if (!inputRef.current?.reportValidity()) return;
    const parts = { ...initialParts, [mode]: inputRef.current.value };
    onConfirm(new Date(toTimestamp(parts.date, parts.time)));
  }

  return (
    <BottomSheet
      title={label}
      onClose={onDismiss}
      footer={
        <>
          <ActionButton label="OK" onPress={confirmValue} />
          <ActionButton label="Cancel" variant="plain" onPress={onDismiss} />
        </>
      }
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={label}
        data-testid="date-time-input"
        defaultValue={initialParts[mode]}
        max={mode === 'date' ? latestDate : undefined}
        style={{
          padding: spaces.lg,
          border: `${borderWidth}px solid ${colors.textSecondary}`,
          borderRadius: radii.field,
          font: `22px ${fontFamilies.semibold}`,
          color: colors.text,
          background: colors.surface,
          colorScheme: themeName === 'dark' ? 'dark' : 'light',
        }}
      />
    </BottomSheet>
  );
}

import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/datePicker';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      style={{ margin: 'auto', padding: 20, borderRadius: 8, font: '16px system-ui' }}
      onCancel={props.onDismiss}
    >
      <form style={{ display: 'flex', gap: 16 }} action={() => props.onSelect(date)}>
        <input
          type="date"
          aria-label="Date"
          required
          value={date}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={(event) => setDate(event.target.value)}
        />
        <button type="button" onClick={props.onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}

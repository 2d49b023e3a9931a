import { formatDate } from '@pace/core/time/format';
import { parseDate } from '@pace/core/time/parseDate';
import type { LocalDate } from '@pace/core/time/types';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../components/Button';
import { Stack } from '../components/Layout';
import { Calendar } from './Calendar';
import { ParsedField, type FieldProps } from './ParsedField';

interface DateFieldProps extends FieldProps {
  /** The calendar opens on this day's month while the field holds no date. */
  today: LocalDate;
}

/** A date, typed or picked. Fill it with `formatDate`, and read it with `parseDate`. */
export function DateField({ today, ...field }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const parsed = parseDate(field.value);
  const selected = parsed.ok ? parsed.value : null;
  return (
    <Stack gap="sm">
      <ParsedField
        {...field}
        parse={parseDate}
        trailing={
          <IconButton
            icon={isOpen ? 'collapse' : 'calendar'}
            label={isOpen ? 'Close the calendar' : 'Open the calendar'}
            onPress={() => {
              Keyboard.dismiss();
              setIsOpen(!isOpen);
            }}
            testID={field.testID && `${field.testID}.calendar`}
          />
        }
      />
      {isOpen && (
        <Calendar
          // A date that is typed meanwhile turns the calendar to its month.
          key={selected}
          selected={selected}
          today={today}
          onPick={(date) => {
            field.onChangeText(formatDate(date));
            setIsOpen(false);
          }}
        />
      )}
    </Stack>
  );
}

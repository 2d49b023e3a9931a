import { calendarMonth } from '@pace/core/time/calendar';
import { formatDate } from '@pace/core/time/format';
import type { LocalDate } from '@pace/core/time/types';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { makeStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';

interface CalendarProps {
  selected: LocalDate | null;
  today: LocalDate;
  onPick(date: LocalDate): void;
}

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** Seven columns must fit the narrowest phone. */
const MAX_TEXT_GROWTH = 1.4;

export function Calendar({ selected, today, onPick }: CalendarProps): ReactElement {
  const styles = useStyles();
  const [shownDate, setShownDate] = useState(selected ?? today);
  const { title, weeks, previous, next } = calendarMonth(shownDate);
  return (
    <View style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="back"
          label="Previous month"
          onPress={() => setShownDate(previous)}
          testID="calendar.previous"
        />
        <Text variant="strong" aria-live="polite" testID="calendar.month">
          {title}
        </Text>
        <IconButton
          icon="forward"
          label="Next month"
          onPress={() => setShownDate(next)}
          testID="calendar.next"
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((name) => (
          <View key={name} style={styles.column}>
            <Text variant="label" tone="quiet" maxFontSizeMultiplier={MAX_TEXT_GROWTH}>
              {name}
            </Text>
          </View>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((date, weekday) =>
            date === null ? (
              <View key={weekday} style={styles.column} />
            ) : (
              <Day key={date} date={date} selected={selected} today={today} onPick={onPick} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

function Day({ date, selected, today, onPick }: CalendarProps & { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const isSelected = date === selected;
  return (
    <Pressable
      role="button"
      aria-label={isSelected ? `${formatDate(date)}, selected` : formatDate(date)}
      onPress={() => onPick(date)}
      style={({ pressed }) => [
        styles.column,
        styles.day,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
      testID={`calendar.${date}`}
    >
      <Text
        variant={isSelected || date === today ? 'strong' : 'body'}
        tone={isSelected ? 'onAccent' : date < today ? 'quiet' : 'text'}
        maxFontSizeMultiplier={MAX_TEXT_GROWTH}
      >
        {Number(date.slice(-2))}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  calendar: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.regular,
  },
  column: { flex: 1, alignItems: 'center' },
  day: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.regular },
  pressed: { backgroundColor: colors.sunken },
  selected: { backgroundColor: colors.accent },
}));

import { formatDuration } from '@pace/core/time/format';
import { parseClockTime } from '@pace/core/time/parseClockTime';
import { parseDuration, parseTarget } from '@pace/core/time/parseDuration';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { space } from '../theme/tokens';
import { ParsedField, type FieldProps } from './ParsedField';

/** Any time can be typed as up to four digits, so a phone needs only its number pad. */
export const numberPad = { inputMode: 'numeric', selectTextOnFocus: true } as const;

function hasFourDigits(text: string): boolean {
  return text.replace(/\D/g, '').length === 4;
}

/** A time of day. Read it with `parseClockTime`. */
export function ClockTimeField(props: FieldProps): ReactElement {
  return (
    <ParsedField {...numberPad} {...props} parse={parseClockTime} isFullyTyped={hasFourDigits} />
  );
}

/** A finish time, where a bare `28` is hours. Read it with `parseTarget`. */
export function TargetField(props: FieldProps): ReactElement {
  return <ParsedField {...numberPad} {...props} parse={parseTarget} isFullyTyped={hasFourDigits} />;
}

/** A stop or a drive, where a bare `45` is minutes. Read it with `parseDuration`. */
export function DurationField(props: FieldProps): ReactElement {
  const parsed = parseDuration(props.value);
  return (
    <ParsedField
      {...numberPad}
      placeholder="45 for 45 min, 130 for 1:30"
      // Spelt out, so that nobody takes `120` for two hours.
      trailing={
        parsed.ok && (
          <Text tone="quiet" style={styles.reading}>
            {formatDuration(parsed.value)}
          </Text>
        )
      }
      {...props}
      parse={parseDuration}
      isFullyTyped={hasFourDigits}
    />
  );
}

const styles = StyleSheet.create({ reading: { paddingRight: space.md } });

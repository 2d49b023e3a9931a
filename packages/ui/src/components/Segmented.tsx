import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Checkable } from './Checkable';
import type { OneOfProps } from './Choices';
import { Text } from './Text';

/** Two to five short options in one bar. */
export function Segmented<Value extends string>(props: OneOfProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.bar}>
      {props.options.map(({ value, label }) => {
        const checked = value === props.value;
        return (
          <Checkable
            key={value}
            role="radio"
            checked={checked}
            onPress={() => props.onChange(value)}
            style={[styles.segment, checked && styles.chosen]}
            testID={props.testID && `${props.testID}.${value}`}
          >
            <Text variant="strong" tone={checked ? 'text' : 'quiet'} align="center">
              {label}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.sunken, borderRadius: radius.regular },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.regular,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.raised, borderColor: colors.outline },
}));

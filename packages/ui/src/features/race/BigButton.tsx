import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/theme';
import { radius, size, space } from '../../theme/tokens';

interface BigButtonProps {
  label: string;
  detail: string;
  icon?: IconName;
  /** Without it the button shows that it has just done its work. */
  onPress?(): void;
  onLongPress?(): void;
  testID: string;
}

/** The one button of race day, made for a cold thumb. */
export function BigButton({
  label,
  detail,
  icon,
  onPress,
  onLongPress,
  testID,
}: BigButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={!onPress}
      onPress={() => onPress?.()}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.button, !onPress && styles.done, pressed && styles.pressed]}
      testID={testID}
    >
      <Row>
        {icon && <Icon name={icon} tone="onAccent" size={30} />}
        <Text variant="title" tone="onAccent" selectable={false} testID={`${testID}.label`}>
          {label}
        </Text>
      </Row>
      <Text
        variant="strong"
        tone="onAccent"
        align="center"
        selectable={false}
        testID={`${testID}.detail`}
      >
        {detail}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.arrived,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.regular,
    backgroundColor: colors.accent,
  },
  done: { backgroundColor: colors.good },
  pressed: { opacity: 0.75 },
}));

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface CheckableProps {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress(): void;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** What every check box, switch and radio option is built on. */
export function Checkable({ checked, onPress, style, ...rest }: CheckableProps): ReactElement {
  // react-native-web presses only buttons with the space bar.
  const keyboard = {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

interface SwipeToDeleteProps {
  enabled: boolean;
  onDelete(): void;
  /** A row must ignore presses while it is swiped, since a mouse ends its swipe with a click. */
  children(isSwiping: boolean): ReactNode;
}

const START_POINTS = 16;
const DELETE_POINTS = 88;

/** The row always springs back, so a recycled row has no open state to inherit. */
export function SwipeToDelete({ enabled, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const swipe = usePanGesture({
    enabled,
    activeOffsetX: -START_POINTS,
    failOffsetY: [-START_POINTS, START_POINTS],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({ translationX }) => translateX.setValue(Math.min(translationX, 0)),
    onDeactivate: ({ translationX, canceled }) => {
      const back = Animated.timing(translateX, {
        toValue: 0,
        duration: 180,
        useNativeDriver: false,
      });
      back.start(({ finished }) => setIsSwiping(!finished));
      if (!canceled && translationX <= -DELETE_POINTS) onDelete();
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        {isSwiping && (
          <Row aria-hidden justify="flex-end" style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon name="trash" tone="danger" />
            <Text variant="strong" tone="danger">
              Delete
            </Text>
          </Row>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  behind: { paddingRight: space.lg, backgroundColor: colors.dangerWash },
}));

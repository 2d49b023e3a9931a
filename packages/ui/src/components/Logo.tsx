import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/theme';
import { slabPalette } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

export function Logo(): ReactElement {
  const { slab } = useColors();
  return (
    <Row>
      <View aria-hidden>
        <Svg width={34} height={34} viewBox="8 8 80 80">
          <Rect x={8} y={8} width={80} height={80} rx={18} fill={slab} />
          <Path
            d="M21 66 37 44l9 11 13-19 16 30"
            fill="none"
            stroke={slabPalette.text}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={59}
            cy={35}
            r={10}
            fill={slabPalette.accent}
            stroke={slab}
            strokeWidth={3.5}
          />
        </Svg>
      </View>
      <Text variant="heading">Pace Planner</Text>
    </Row>
  );
}

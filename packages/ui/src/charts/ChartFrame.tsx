import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { useColors } from '../theme/theme';
import { fonts } from '../theme/tokens';

interface ChartFrameProps {
  /** Says in words what the picture shows; `null` for a decoration. */
  label: string | null;
  height: number;
  /** Draws the SVG's content once the width is known. */
  children(width: number): ReactNode;
  testID?: string;
}

export function ChartFrame({ label, height, children, testID }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      {...(label === null
        ? { 'aria-hidden': true }
        : { accessible: true, role: 'img', 'aria-label': label })}
      style={{ height }}
      // A screen under another one measures 0 on the web; its picture stays for the way back.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      testID={testID}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel(props: TextProps): ReactElement {
  return <SvgText fontFamily={fonts.regular} fontSize={12} fill={useColors().quiet} {...props} />;
}

import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { ChartFrame } from '../../charts/ChartFrame';
import { useColors } from '../../theme/theme';

type Point = [x: number, y: number];

/** Heights from 0 to 1, evenly spaced. They are an illustration, and no real course. */
const FAR_RIDGE = [0.45, 0.62, 0.5, 0.74, 0.92, 0.7, 0.78, 0.55, 0.66, 0.84, 1, 0.76, 0.82, 0.6];
const TRAIL = [0.14, 0.22, 0.46, 0.38, 0.56, 0.3, 0.2, 0.42, 0.66, 0.44, 0.5, 0.24, 0.3];
const STATIONS = [1, 4, 6, 11];
const RUNNER = 8;
const FLAG_HEIGHT = 30;

function Drawing({ width, height }: { width: number; height: number }): ReactElement {
  const colors = useColors();
  const place = (heights: number[]) =>
    heights.map((level, index): Point => [
      (width * index) / (heights.length - 1),
      height * (1 - level),
    ]);
  const trail = place(TRAIL);
  const [runnerX = 0, runnerY = 0] = trail[RUNNER] ?? [];
  const ground = area().y0(height);
  const stroke = (points: Point[]) => line()(points) ?? '';
  return (
    <>
      <Path d={ground(place(FAR_RIDGE)) ?? ''} fill={colors.sunken} opacity={0.45} />
      <Path d={ground(trail) ?? ''} fill={colors.sunken} />
      <Path d={stroke(trail)} fill="none" stroke={colors.outline} strokeWidth={2} />
      <Path
        d={stroke(trail.slice(0, RUNNER + 1))}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      {STATIONS.map((index) => (
        <Circle
          key={index}
          cx={trail[index]?.[0]}
          cy={trail[index]?.[1]}
          r={5}
          fill={index < RUNNER ? colors.text : colors.surface}
          stroke={colors.text}
          strokeWidth={2}
        />
      ))}
      <Line
        x1={runnerX}
        x2={runnerX}
        y1={runnerY}
        y2={runnerY - FLAG_HEIGHT}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Path d={`M${runnerX} ${runnerY - FLAG_HEIGHT}l20 7-20 7z`} fill={colors.accent} />
      <Circle cx={runnerX} cy={runnerY} r={7} fill={colors.accent} />
    </>
  );
}

/** A trail over a ridge, with its aid stations and a runner on the way. */
export function Ridge({ height }: { height: number }): ReactElement {
  return (
    <ChartFrame label={null} height={height}>
      {(width) => <Drawing width={width} height={height} />}
    </ChartFrame>
  );
}

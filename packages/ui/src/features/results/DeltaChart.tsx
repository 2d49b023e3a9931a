import type { Units } from '@pace/core/plan/types';
import type { RaceProgress } from '@pace/core/race/progress';
import { formatDelta, formatSignedDelta } from '@pace/core/time/format';
import { distanceIn } from '@pace/core/units/units';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { ChartFrame, ChartLabel } from '../../charts/ChartFrame';
import { useColors } from '../../theme/theme';

interface DeltaChartProps {
  progress: RaceProgress;
  units: Units;
}

const HEIGHT = 210;
const MARGIN = { top: 6, right: 6, bottom: 22, left: 42 };
const LEAST_SPAN_MIN = 10;
const PIXELS_PER_TICK = 70;

/** The plan is the level line; the race runs above it when ahead and below when behind. */
export function DeltaChart({ progress, units }: DeltaChartProps): ReactElement {
  const colors = useColors();
  const timed = progress.rows.flatMap(({ station, deltaMin }) =>
    deltaMin === null ? [] : { distance: distanceIn(station.cum_km, units), deltaMin },
  );
  const points = [{ distance: 0, deltaMin: 0 }, ...timed];
  const deltasMin = points.map(({ deltaMin }) => deltaMin);
  const [leastMin, mostMin] = [Math.min(...deltasMin), Math.max(...deltasMin)];
  const roomMin = Math.max(LEAST_SPAN_MIN, mostMin - leastMin) / 5;
  const bottom = HEIGHT - MARGIN.bottom;
  const y = scaleLinear([leastMin - roomMin, mostMin + roomMin], [MARGIN.top, bottom]);
  const label = `Actual against planned time, ending ${formatDelta(deltasMin.at(-1) ?? 0)}`;

  return (
    <ChartFrame label={label} height={HEIGHT} testID="result.chart">
      {(width) => {
        const [left, right] = [MARGIN.left, width - MARGIN.right];
        const x = scaleLinear([0, distanceIn(progress.summary.distanceKm, units)], [left, right]);
        const pixels = points.map((point): [number, number] => [
          x(point.distance),
          y(point.deltaMin),
        ]);
        const band = { x: left, width: right - left };
        return (
          <>
            <Rect {...band} y={MARGIN.top} height={y(0) - MARGIN.top} fill={colors.goodWash} />
            <Rect {...band} y={y(0)} height={bottom - y(0)} fill={colors.cautionWash} />
            <Line
              x1={left}
              x2={right}
              y1={y(0)}
              y2={y(0)}
              stroke={colors.outline}
              strokeDasharray="4 3"
            />
            <ChartLabel x={left + 6} y={MARGIN.top + 15} fill={colors.good}>
              Ahead
            </ChartLabel>
            <ChartLabel x={left + 6} y={bottom - 7} fill={colors.caution}>
              Behind
            </ChartLabel>
            {y.ticks(4).map((deltaMin) => (
              <ChartLabel key={deltaMin} x={left - 6} y={y(deltaMin) + 4} textAnchor="end">
                {deltaMin === 0 ? 'Plan' : formatSignedDelta(deltaMin)}
              </ChartLabel>
            ))}
            {x.ticks(Math.floor(width / PIXELS_PER_TICK)).map((distance) => (
              <ChartLabel
                key={distance}
                x={Math.min(x(distance), right - 5)}
                y={HEIGHT - 5}
                textAnchor="middle"
              >
                {distance === 0 ? `0 ${units}` : String(distance)}
              </ChartLabel>
            ))}
            <Path
              d={line()(pixels) ?? ''}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {pixels.map(([cx, cy], index) => (
              <Circle key={index} cx={cx} cy={cy} r={3} fill={colors.accent} />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}

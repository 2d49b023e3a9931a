import type { GeneratedPlan } from '@pace/core/pacing/generate';
import { finishHistogram, type FinishBin } from '@pace/core/pacing/histogram';
import { finishAtPercentile, targetRange } from '@pace/core/pacing/percentiles';
import { formatElapsed } from '@pace/core/time/format';
import { scaleLinear } from 'd3-scale';
import { memo, useMemo, type ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { ChartFrame, ChartLabel } from '../../charts/ChartFrame';
import { useColors } from '../../theme/theme';

interface FinishChartProps {
  tableMin: number[];
  plan: GeneratedPlan | null;
  height: number;
}

const MARGIN = { side: 14, top: 12, bottom: 20 };
const BAR_GAP = 1.5;
const WIDTH_PER_TICK = 56;

function describe({ tableMin, plan }: FinishChartProps): string {
  const { fastestMin, slowestMin } = targetRange(tableMin);
  const range = `from ${formatElapsed(fastestMin)} to ${formatElapsed(slowestMin)}`;
  const half = `half of them under ${formatElapsed(finishAtPercentile(tableMin, 50))}`;
  const target = plan ? ` Your target is ${formatElapsed(plan.target_finish_min)}.` : '';
  return `Past finish times run ${range}, ${half}.${target}`;
}

function layOut(tableMin: number[], width: number, height: number) {
  const bins = finishHistogram(tableMin);
  const baseline = height - MARGIN.bottom;
  const spanHours = [bins[0]!.fromMin / 60, bins[bins.length - 1]!.toMin / 60];
  const hours = scaleLinear(spanHours, [MARGIN.side, width - MARGIN.side]).clamp(true);
  const x = (minutes: number) => hours(minutes / 60);
  const tallestPercent = Math.max(...bins.map((bin) => bin.percentOfField));
  const y = scaleLinear([0, tallestPercent], [baseline - 1, MARGIN.top]);
  const bar = ({ fromMin, toMin, percentOfField }: FinishBin) =>
    `M${x(fromMin) + BAR_GAP / 2},${baseline}V${y(percentOfField)}H${x(toMin) - BAR_GAP / 2}V${baseline}Z`;
  const tickHours = hours.ticks(width / WIDTH_PER_TICK).filter(Number.isInteger);
  return { x, baseline, barsPath: bins.map(bar).join(''), tickHours };
}

const Field = memo(function Field({ x, baseline, barsPath, tickHours }: ReturnType<typeof layOut>) {
  return (
    <>
      <Path d={barsPath} fill={useColors().outline} />
      {tickHours.map((hour) => (
        <ChartLabel key={hour} x={x(hour * 60)} y={baseline + 16} textAnchor="middle">
          {`${hour} h`}
        </ChartLabel>
      ))}
    </>
  );
});

function Drawing({ tableMin, plan, width, height }: FinishChartProps & { width: number }) {
  const { accent } = useColors();
  const layout = useMemo(() => layOut(tableMin, width, height), [tableMin, width, height]);
  const { x, baseline } = layout;
  const targetMin = plan?.target_finish_min ?? 0;
  const reachMin = targetMin * (plan?.reference_band ?? 0);
  const [left, middle, right] = [x(targetMin - reachMin), x(targetMin), x(targetMin + reachMin)];
  return (
    <>
      <Rect
        x={left}
        y={4}
        width={right - left}
        height={baseline - 4}
        fill={accent}
        opacity={0.16}
      />
      <Field {...layout} />
      {plan && (
        <>
          <Line x1={middle} x2={middle} y1={4} y2={baseline} stroke={accent} strokeWidth={2.5} />
          <Circle cx={middle} cy={5} r={5} fill={accent} />
        </>
      )}
    </>
  );
}

/** The field's finish times, with the target and the band of its reference finishers. */
export function FinishChart(props: FinishChartProps): ReactElement {
  return (
    <ChartFrame label={describe(props)} height={props.height} testID="build.chart">
      {(width) => <Drawing {...props} width={width} />}
    </ChartFrame>
  );
}

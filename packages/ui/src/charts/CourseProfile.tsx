import type { NightStretch } from '@pace/core/plan/darkness';
import type { Units } from '@pace/core/plan/types';
import { distanceFigure, formatDistance, formatHeight, heightUnit } from '@pace/core/units/units';
import { Fragment, memo, type ReactElement } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/theme';
import { ChartFrame, ChartLabel } from './ChartFrame';
import {
  knownHeights,
  layOutProfile,
  type ProfileCourse,
  type ProfileLayout,
} from './CourseProfileLayout';

interface CourseProfileProps {
  course: ProfileCourse;
  units: Units;
  /** From `planTable(plan).darkness`. */
  nights?: NightStretch[];
  /** Marks the runner, and colours the way that they have come. */
  runnerKm?: number | null;
  height?: number;
  testID?: string;
}

const FLAT_HEIGHT = 84;
const NIGHT_LABEL_WIDTH = 40;

/** The course drawn through its stations' heights, or as a level line where those are unknown. */
export const CourseProfile = memo(function CourseProfile(props: CourseProfileProps): ReactElement {
  const { course, units, nights = [], runnerKm = null, testID } = props;
  const hasHeights = knownHeights(course).length > 0;
  const height = hasHeights ? (props.height ?? 160) : FLAT_HEIGHT;
  return (
    <ChartFrame label={describeProfile(props)} height={height} testID={testID}>
      {(width) => {
        const layout = layOutProfile(course, units, { width, height });
        return (
          <>
            {nights.map((night) => (
              <Night key={night.fromKm} night={night} layout={layout} />
            ))}
            <Axes layout={layout} units={units} />
            <Trail layout={layout} course={course} runnerKm={runnerKm} filled={hasHeights} />
          </>
        );
      }}
    </ChartFrame>
  );
});

function Night({ night, layout }: { night: NightStretch; layout: ProfileLayout }): ReactElement {
  const colors = useColors();
  const left = layout.x(night.fromKm);
  const width = layout.x(night.toKm) - left;
  return (
    <>
      <Rect x={left} y={0} width={width} height={layout.bottom} fill={colors.nightWash} />
      {width >= NIGHT_LABEL_WIDTH && (
        <ChartLabel x={left + width / 2} y={14} textAnchor="middle" fill={colors.night}>
          Night
        </ChartLabel>
      )}
    </>
  );
}

function Axes({ layout, units }: { layout: ProfileLayout; units: Units }): ReactElement {
  const colors = useColors();
  const { left, right, bottom, heightTicks, distanceTicks } = layout;
  return (
    <>
      {heightTicks.length > 0 && (
        <ChartLabel x={left - 6} y={12} textAnchor="end">
          {heightUnit(units)}
        </ChartLabel>
      )}
      {heightTicks.map(({ at, label }) => (
        <Fragment key={label}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={colors.rule} />
          <ChartLabel x={left - 6} y={at + 4} textAnchor="end">
            {label}
          </ChartLabel>
        </Fragment>
      ))}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.outline} />
      {distanceTicks.map(({ at, label }, index) => (
        <Fragment key={label}>
          <Line x1={at} x2={at} y1={bottom} y2={bottom + 4} stroke={colors.outline} />
          <ChartLabel
            x={index === 0 ? at - 3 : Math.min(at, right - 2)}
            y={bottom + 17}
            textAnchor={index === 0 ? 'start' : 'middle'}
          >
            {label}
          </ChartLabel>
        </Fragment>
      ))}
    </>
  );
}

interface TrailProps {
  layout: ProfileLayout;
  course: ProfileCourse;
  runnerKm: number | null;
  filled: boolean;
}

function Trail({ layout, course, runnerKm, filled }: TrailProps): ReactElement {
  const colors = useColors();
  const { x, y, lineTo, left, bottom } = layout;

  function stretchTo(km: number, color: string, strokeWidth: number): ReactElement {
    return (
      <>
        {filled && <Path d={`${lineTo(km)}V${bottom}H${left}Z`} fill={color} opacity={0.14} />}
        <Path
          d={lineTo(km)}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </>
    );
  }

  return (
    <>
      {stretchTo(course.distance_km, colors.quiet, 1.75)}
      {runnerKm !== null && stretchTo(runnerKm, colors.accent, 2.5)}
      {course.stations.map(({ id, cum_km }) => (
        <Circle
          key={id}
          cx={x(cum_km)}
          cy={y(cum_km)}
          r={2.75}
          fill={colors.surface}
          stroke={runnerKm !== null && cum_km <= runnerKm ? colors.accent : colors.text}
          strokeWidth={1.5}
        />
      ))}
      {runnerKm !== null && (
        <Circle
          cx={x(runnerKm)}
          cy={y(runnerKm)}
          r={7}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}

function describeProfile(props: CourseProfileProps): string {
  const { course, units, nights = [], runnerKm = null } = props;
  const metres = knownHeights(course).map((place) => place.metres);
  return [
    `Course profile: ${course.stations.length} stations over ${formatDistance(course.distance_km, units)}.`,
    metres.length === 0
      ? 'Their heights are unknown.'
      : `They lie between ${formatHeight(Math.min(...metres), units)} and ${formatHeight(Math.max(...metres), units)}.`,
    ...nights.map(
      ({ fromKm, toKm }) =>
        `Night from ${distanceFigure(fromKm, units)} to ${formatDistance(toKm, units)}.`,
    ),
    ...(runnerKm === null ? [] : [`The runner is marked at ${formatDistance(runnerKm, units)}.`]),
  ].join(' ');
}

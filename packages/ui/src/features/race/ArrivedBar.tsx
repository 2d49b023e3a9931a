import { formatPlanClock } from '@pace/core/plan/table';
import { removeRecord } from '@pace/core/race/corrections';
import type { RaceRow } from '@pace/core/race/progress';
import { undoableCheckIn } from '@pace/core/race/taps';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, ButtonBar } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useNowMs } from '../../hooks/useNowMs';
import { BigButton } from './BigButton';
import type { RaceProps } from './controls';
import { ManualArrivalDialog } from './ManualArrivalDialog';
import { useTap } from './useTap';

interface ArrivedBarProps extends RaceProps {
  /** The station that Arrived records; `null` once the finish has a time. */
  row: RaceRow | null;
  /** Takes the place of Arrived when there is no station left. */
  atFinish?: ReactNode;
  /** `false` for a crew that is waiting somewhere else. */
  offersLeft?: boolean;
  /** More small buttons. */
  children?: ReactNode;
}

const UNDO_CHECK_MS = 2000;

/** The footer of a live race: Arrived at the very bottom, so that it never moves. */
export function ArrivedBar({
  progress,
  controls,
  row,
  atFinish,
  offersLeft = true,
  children,
}: ArrivedBarProps): ReactElement {
  const { last, next } = progress;
  const { tap, ticked, failed } = useTap(controls);
  const [typingFor, setTypingFor] = useState<RaceRow | null>(null);
  useNowMs(UNDO_CHECK_MS);
  const undoable = undoableCheckIn(progress, controls.recorder, controls.now());
  const undo = useAction(() => last && undoable && controls.change(removeRecord(last, undoable)));

  function mainButton(): ReactNode {
    if (ticked) {
      const label = formatPlanClock(ticked.at, progress);
      return (
        <BigButton icon="check" label={label} detail={ticked.station.name} testID="live.ticked" />
      );
    }
    if (!row) return atFinish;
    return (
      <BigButton
        label="Arrived"
        detail={row.station.name}
        onPress={() => tap('arrival', row.station)}
        onLongPress={() => setTypingFor(row)}
        testID="live.arrived"
      />
    );
  }

  return (
    <>
      {failed && (
        <Notice
          tone="danger"
          message={`${formatPlanClock(failed.at, progress)} at ${failed.station.name} is not saved. ${failed.message}`}
        >
          <Button label="Save it again" icon="retry" onPress={failed.retry} />
        </Notice>
      )}
      <ErrorNotice error={undo.error} />
      <ButtonBar>
        {undoable && (
          <Button grow label="Undo last check-in" onPress={undo.run} testID="live.undo" />
        )}
        {/* It stays once pressed, or a bounce of the thumb would land on Undo. */}
        {last && next && offersLeft && (
          <Button
            grow
            label="Left"
            disabled={last.departure !== null}
            onPress={() => tap('departure', last.station)}
            testID="live.left"
          />
        )}
        {row && (
          <Button
            grow
            label="Enter time"
            onPress={() => setTypingFor(row)}
            testID="live.enterTime"
          />
        )}
        {children}
      </ButtonBar>
      {mainButton()}
      {typingFor && (
        <ManualArrivalDialog
          progress={progress}
          controls={controls}
          firstIndex={typingFor.index}
          onClose={() => setTypingFor(null)}
        />
      )}
    </>
  );
}

import { readTypedTime, type TimeSpan } from '@pace/core/race/manualTime';
import { formatMoment } from '@pace/core/time/format';
import { minutesBetween } from '@pace/core/time/instant';
import type { Instant } from '@pace/core/time/types';
import { localTimeAt } from '@pace/core/time/zone';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RadioList } from '../../components/Choices';
import { ErrorNotice } from '../../components/Notice';
import { ClockTimeField } from '../../fields/TimeFields';
import { useAction } from '../../hooks/useAction';
import { useNowMs } from '../../hooks/useNowMs';

interface MomentFormProps {
  label: string;
  /** Asked afresh as the clock moves on, since most spans end now. */
  span(): TimeSpan;
  /** Fills the field, and keeps its day until the text is changed. */
  initial: Instant | null;
  /** What choosing a moment would mean. */
  describe(at: Instant): string;
  saveLabel: string;
  onSave(at: Instant): Promise<unknown>;
}

const SPAN_CHECK_MS = 10_000;

/** A typed clock time, with the days that it can mean. */
export function MomentForm(props: MomentFormProps): ReactElement {
  useNowMs(SPAN_CHECK_MS);
  const span = props.span();
  const [text, setText] = useState(props.initial ? localTimeAt(props.initial, span.zone) : '');
  const [picked, setPicked] = useState(props.initial);
  const [submitted, setSubmitted] = useState(false);

  const typed = readTypedTime(text, span);
  const moments = typed.ok ? typed.value.moments : [];
  const pickedMoment = moments.find((at) => picked !== null && minutesBetween(at, picked) === 0);
  const moment = pickedMoment ?? (typed.ok ? typed.value.assumed : null);
  const save = useAction(async () => {
    setSubmitted(true);
    if (moment) await props.onSave(moment);
  });

  /** Latest first, so that the usual choice stays above the keyboard. */
  function dayOptions(chosen: Instant) {
    return [...moments].reverse().map((at) => {
      const meaning = props.describe(at);
      const isNews = at === chosen || meaning !== props.describe(chosen);
      return {
        value: at,
        label: formatMoment(at, span.zone),
        detail: isNews ? meaning : undefined,
      };
    });
  }

  return (
    <>
      <ClockTimeField
        large
        autoFocus
        label={props.label}
        hint="Local time at the race. Type 1945 for 19:45."
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setPicked(null);
          setSubmitted(false);
        }}
        onSubmitEditing={() => save.run()}
        submitted={submitted}
        error={submitted && !typed.ok ? typed.message : null}
        testID="moment.time"
      />
      {moment && (
        <RadioList
          label="Day"
          options={dayOptions(moment)}
          value={moment}
          onChange={setPicked}
          testID="moment.day"
        />
      )}
      <ErrorNotice error={save.error} />
      <Button
        kind="primary"
        label={props.saveLabel}
        busy={save.busy}
        onPress={save.run}
        testID="moment.save"
      />
    </>
  );
}

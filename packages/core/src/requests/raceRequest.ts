import { boolean, number, object, string, type ObjectSchema } from 'yup';
import { cleanLine, cleanText } from '../text/clean';
import { LAST_RACE_YEAR } from '../time/calendar';

export type RequestStatus = 'new' | 'accepted' | 'rejected';

export interface RaceRequestForm {
  race_name: string;
  year: number;
  distance_label: string;
  source_note: string;
  splits_confirmed: boolean;
}

export interface RaceRequest extends RaceRequestForm {
  id: string;
  status: RequestStatus;
}

const EARLIEST_YEAR = 1950;
const YEAR_HELP = `Type a year from ${EARLIEST_YEAR} to ${LAST_RACE_YEAR}.`;
const SPLITS_HELP = 'Tick the box to confirm. Only races with full aid-station splits qualify.';

function typedText(clean: typeof cleanText, maxLength: number, help: string) {
  return string()
    .typeError(help)
    .transform((text: unknown) => (typeof text === 'string' ? clean(text, Infinity) : text))
    .required(help)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** For the form and for the server. */
export const raceRequestSchema: ObjectSchema<RaceRequestForm> = object({
  race_name: typedText(cleanLine, 120, 'Type the name of the race.'),
  year: number()
    .typeError(YEAR_HELP)
    .required(YEAR_HELP)
    .integer(YEAR_HELP)
    .min(EARLIEST_YEAR, YEAR_HELP)
    .max(LAST_RACE_YEAR, YEAR_HELP),
  distance_label: typedText(cleanLine, 40, 'Type the distance, such as 100K or 50 mi.'),
  source_note: typedText(cleanText, 1000, 'Say where the results are published.'),
  splits_confirmed: boolean()
    .typeError(SPLITS_HELP)
    .required(SPLITS_HELP)
    .oneOf([true], SPLITS_HELP),
});

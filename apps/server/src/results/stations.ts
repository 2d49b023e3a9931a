import { object, string } from 'yup';
import { blamingPath } from './inputError';
import { readRows } from './table';
import type { CourseStation } from './types';
import { cutoffText, decimal, metres, positionFields, toMinutes, validate } from './validation';

const yesOrNo = string()
  .lowercase()
  .oneOf(['yes', 'no'], '${path} must be yes, no or empty')
  .optional();

const stationSchema = object({
  name: string().max(200).required(),
  cum_km: decimal.positive().max(5000).required(),
  seg_gain_m: metres.min(0),
  seg_loss_m: metres.min(0),
  cutoff_elapsed: cutoffText,
  crew: yesOrNo,
  pacer: yesOrNo,
  drop_bag: yesOrNo,
  aliases: string().default(''),
  ...positionFields,
});

export function readStations(path: string): Promise<CourseStation[]> {
  return blamingPath(path, async () => {
    const [header = [], ...rows] = await readRows(path);
    return rows.map((cells, index) => {
      const record = Object.fromEntries(header.map((name, at) => [name, cells[at] || undefined]));
      const { cutoff_elapsed, crew, pacer, drop_bag, aliases, ...station } = validate(
        stationSchema,
        record,
        `Row ${index + 2}: `,
      );
      return {
        ...station,
        seq: index + 1,
        is_finish: index === rows.length - 1,
        cutoff_elapsed_min: cutoff_elapsed === null ? null : toMinutes(cutoff_elapsed),
        crew: crew ? crew === 'yes' : null,
        pacer: pacer ? pacer === 'yes' : null,
        drop_bag: drop_bag ? drop_bag === 'yes' : null,
        aliases: aliases
          .split('|')
          .map((alias) => alias.trim())
          .filter(Boolean),
      };
    });
  });
}

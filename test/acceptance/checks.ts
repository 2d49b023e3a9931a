import type { Check } from './driver';
import { csvExport } from './scenarios/csvExport';
import { follower, revoke } from './scenarios/following';
import {
  emptyStart,
  planFromFinishTime,
  planFromPercentile,
  splitEdit,
} from './scenarios/planning';
import { finish, goLiveAndCheckIn, manualTimeValidation, offline } from './scenarios/raceDay';
import { raceRequest } from './scenarios/raceRequest';

export const checks: Check[] = [
  { title: 'check 1: empty start', run: emptyStart },
  { title: 'check 2: plan from finish time', run: planFromFinishTime },
  { title: 'check 3: plan from percentile', run: planFromPercentile },
  { title: 'check 4: split edit', run: splitEdit },
  { title: 'check 5: Go Live and check-in', run: goLiveAndCheckIn },
  { title: 'check 6: offline', run: offline },
  { title: 'check 7: finish', run: finish },
  { title: 'check 8: follower', run: follower },
  { title: 'check 9: revoke', run: revoke },
  { title: 'check 10: CSV export', run: csvExport },
  { title: 'check 11: manual time validation', run: manualTimeValidation },
  { title: 'check 12: race request', run: raceRequest },
];

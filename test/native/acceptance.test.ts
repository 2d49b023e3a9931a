import { test } from '@jest/globals';
import { checks } from '../acceptance/checks';
import { setUpPhones } from './support/phones';

const { install, server } = setUpPhones();

for (const { title, run } of checks) {
  test(title, () =>
    run({
      device: install(),
      openSecondDevice: async () => install(),
      queryServer: server().query,
    }),
  );
}

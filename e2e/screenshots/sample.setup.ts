import {test} from '@playwright/test';

import {ensureSampleBusiness} from '../../dev/sample';

test('create the sample business', async () => {
  test.setTimeout(300_000);
  await ensureSampleBusiness();
});

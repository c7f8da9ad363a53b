import {parseArgs} from 'node:util';

import {requireProject, runCommand} from './command';
import {reconcileBusiness} from './reconcile/index';

const USAGE = 'Usage: npm run reconcile -- --business ID [--json]';

runCommand(async () => {
  const {values} = parseArgs({options: {business: {type: 'string'}, json: {type: 'boolean'}}});
  if (!values.business) {
    throw new Error(USAGE);
  }
  requireProject();
  const discrepancies = await reconcileBusiness(values.business);
  if (values.json) {
    console.log(JSON.stringify({discrepancies}));
  } else {
    for (const {collection, id, field, expected, actual} of discrepancies) {
      console.log(`${collection}/${id} ${field}: expected ${expected}, found ${actual}`);
    }
    console.log(`Discrepancies: ${discrepancies.length}`);
  }
  process.exitCode = discrepancies.length > 0 ? 1 : 0;
});

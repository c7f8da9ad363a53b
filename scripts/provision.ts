import {parseArgs} from 'node:util';

import {provisionBusiness} from '../functions/src/team/provisionBusiness';
import {requireProject, runCommand} from './command';

const USAGE =
  'Usage: npm run provision -- --name NAME --currency CODE --time-zone ZONE --admin-email EMAIL [--admin-name NAME] [--warehouse-name NAME] [--json]';

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      name: {type: 'string'},
      currency: {type: 'string'},
      'time-zone': {type: 'string'},
      'admin-email': {type: 'string'},
      'admin-name': {type: 'string'},
      'warehouse-name': {type: 'string'},
      json: {type: 'boolean'},
    },
  });
  const {name, currency, 'time-zone': timeZone, 'admin-email': adminEmail} = values;
  if (!name || !currency || !timeZone || !adminEmail) {
    throw new Error(USAGE);
  }
  requireProject();
  const result = await provisionBusiness({
    name,
    currency,
    timeZone,
    adminEmail,
    adminName: values['admin-name'],
    warehouseName: values['warehouse-name'],
  });
  console.log(
    values.json
      ? JSON.stringify(result)
      : `Created business ${result.businessId}. ${adminEmail} has been sent the set-password mail.`,
  );
});

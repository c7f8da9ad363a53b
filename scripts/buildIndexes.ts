import {writeFileSync} from 'node:fs';

import {buildIndexConfiguration} from './firestoreIndexes';

writeFileSync('firestore.indexes.json', `${JSON.stringify(buildIndexConfiguration(), null, 2)}\n`);

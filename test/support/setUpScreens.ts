import './setUpEmulators';

import XMLHttpRequest from 'xhr2';

// The React Native build of Firestore sends its requests with XMLHttpRequest.
Object.assign(globalThis, {XMLHttpRequest});

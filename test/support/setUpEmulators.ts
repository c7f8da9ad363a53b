import {EMULATOR_ENVIRONMENT} from '../../dev/support/emulatorSettings';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// Jest blocks the event loop while it compiles modules. If that outlasts the emulators' 5-second keep-alive
// timeout, the next request is written to a closed connection and fails, so no connection is reused.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(url, {...options, headers});
};

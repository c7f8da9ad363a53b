import {once} from 'node:events';
import {createServer, type Server} from 'node:http';

import sirv from 'sirv';

import {PREVIEW_DIRECTORY} from './bundles';
import {findChromium} from './processes';

const PREVIEW_PORT = 8090;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}/`;

export async function servePreview(directory = PREVIEW_DIRECTORY): Promise<Server> {
  const server = createServer(sirv(directory, {dev: true})).listen(PREVIEW_PORT, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Playwright's launch options for the machine's Chromium, which then contacts nothing by itself. */
export function getChromiumOptions(): {executablePath: string; args: string[]} {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

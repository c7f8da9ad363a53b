import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import which from 'which';

const POLL_INTERVAL_MS = 50;

/** Returns the path of a program on PATH, or fails with one line that names it. */
export function requireProgram(name: string, description: string): string {
  const path = which.sync(name, {nothrow: true});
  if (!path) {
    throw new Error(`${description} is required, but "${name}" is not on PATH.`);
  }
  return path;
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? requireProgram('chromium', 'Chromium (or CHROMIUM_PATH)');
}

export async function requireFreePort(port: number, purpose: string): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port}, needed for ${purpose}, is in use.`);
  }
  await once(server.close(), 'close');
}

/** Runs a program to its end with this terminal, and fails unless it exits with status 0. */
export async function runProgram(
  command: string,
  args: readonly string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(command, args, {stdio: ['ignore', 'inherit', 'inherit'], env: {...process.env, ...environment}});
  const [status] = await once(child, 'exit');
  if (status !== 0) {
    throw new Error(`"${command} ${args.join(' ')}" exited with status ${status}.`);
  }
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
}

export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  description: string,
  timeoutMs: number,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Resolves on Ctrl-C or SIGTERM. The handlers stay, so a second signal cannot cut the clean-up short. */
export function waitForInterrupt(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

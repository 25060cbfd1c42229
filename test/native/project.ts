import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'spryway-'));
}

/** Runs an executable of node_modules/.bin offline and returns its output. Throws if it fails. */
export function runExecutable(name: string, args: string[], { cwd = PROJECT_ROOT, env = {} } = {}) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export function getPluginOptions(pluginName: string) {
  const { expo } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'app.json'), 'utf8'));
  return expo.plugins.find(([name]: [string]) => name === pluginName)[1];
}

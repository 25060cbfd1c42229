import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './project';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const MODULE_FILES = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' });

function listErrorLines(grammarName: string, source: string): number[] {
  // Without --liftoff-only, V8 spends over 10 s optimizing the grammars' WebAssembly.
  const args = ['--liftoff-only', path.join(__dirname, 'print-syntax-errors.js'), grammarName];
  return JSON.parse(execFileSync(process.execPath, args, { input: source, encoding: 'utf8' }));
}

describe.each([
  ['swift', '.swift'],
  ['kotlin', '.kt'],
])('the %s grammar', (grammarName, extension) => {
  it.each(MODULE_FILES.filter((file) => file.endsWith(extension)))('accepts %s', (file) => {
    const source = readFileSync(path.join(MODULES_DIRECTORY, file), 'utf8');
    expect(listErrorLines(grammarName, source)).toEqual([]);
  });

  it('rejects a class without its closing brace', () => {
    expect(listErrorLines(grammarName, 'class Example {')).toEqual([1]);
  });
});

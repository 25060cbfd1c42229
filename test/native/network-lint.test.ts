import { Linter } from 'eslint';

import { runExecutable } from './project';

const RULE_ID = 'no-restricted-globals';

// Applies the resolved rule on its own, because linting a real file type-checks the whole project.
const { rules, languageOptions } = JSON.parse(
  runExecutable('eslint', ['--print-config', 'src/lib/state/runtime.ts']),
);
const config = {
  rules: { [RULE_ID]: rules[RULE_ID] },
  languageOptions: { globals: languageOptions.globals },
};

it.each(['fetch(url)', 'globalThis.fetch(url)', 'new XMLHttpRequest()', 'new WebSocket(url)'])(
  'ESLint rejects %s in src/',
  (source) => {
    expect(new Linter().verify(source, config)).toMatchObject([{ ruleId: RULE_ID, severity: 2 }]);
  },
);

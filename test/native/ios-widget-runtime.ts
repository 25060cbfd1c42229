import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { createTemporaryDirectory, PROJECT_ROOT, runExecutable } from './project';
import type { WidgetNode } from './widget-fixtures';

export const EXPO_WIDGETS_ROOT = path.join(PROJECT_ROOT, 'node_modules/expo-widgets');

/** Runs the command of expo-widgets' build-bundle.mjs, with its output outside node_modules. */
function buildRuntimeBundle() {
  const outputDirectory = createTemporaryDirectory();
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const options = {
    '--platform': 'ios',
    '--dev': 'false',
    '--entry-file': path.join(EXPO_WIDGETS_ROOT, 'bundle/index.ts'),
    '--bundle-output': bundlePath,
  };
  try {
    runExecutable('expo', ['export:embed', '--skip-server', ...Object.entries(options).flat()], {
      env: {
        NODE_ENV: 'production',
        EXPO_OVERRIDE_METRO_CONFIG: path.join(EXPO_WIDGETS_ROOT, 'metro.config.js'),
      },
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Loads the widget extension's JavaScript runtime into a context that has none of Jest's globals. */
export function createIosWidgetRuntime() {
  const context = createContext({});
  runInContext(buildRuntimeBundle(), context);
  return {
    renderLayout(layoutSource: string, props: object, environment: object): WidgetNode {
      runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, context);
      return context.__expoWidgetRender(props, environment);
    },
  };
}

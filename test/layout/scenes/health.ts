import { clickControls, type Scene } from '@test/layout/scene';

import { openGoalPicker } from './setup';

function createSetupScene(name: string, mode: string, ...controlNames: string[]): Scene {
  return {
    name: `setup-${name}`,
    options: { health: mode },
    prepare: (page) => openGoalPicker(page, 'Travel', 'Continue', ...controlNames),
  };
}

function createSettingsScene(name: string, mode: string, ...controlNames: string[]): Scene {
  return {
    name: `settings-${name}`,
    sample: 'new',
    path: '/settings/health',
    options: { health: mode },
    prepare: (page) => clickControls(page, 'Connect', ...controlNames),
  };
}

export const scenes: Scene[] = [
  createSetupScene('connect', 'grant'),
  createSetupScene('denied', 'deny', 'Connect'),
  createSetupScene('empty', 'empty', 'Connect'),
  createSetupScene('unavailable', 'unavailable'),
  createSetupScene('update-required', 'updateRequired'),
  createSettingsScene('connected', 'grant'),
  createSettingsScene('partial', 'partial'),
  createSettingsScene('error', 'error'),
  createSettingsScene('disconnect', 'grant', 'Disconnect'),
];

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const loadModule = createRequire(__filename);

/** The `scenes` export of every file in scenes/. Each name gets its file's name as a prefix. */
export const SCENES: Scene[] = readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
  loadModule(path.join(SCENE_DIRECTORY, fileName)).scenes.map((scene: Scene) => ({
    ...scene,
    name: `${path.parse(fileName).name}-${scene.name}`,
  })),
);

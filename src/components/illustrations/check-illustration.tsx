import type { ReactElement } from 'react';

import { CHECK_SCENES, type CheckScene } from './figure/check-scenes';
import { Scene } from './figure/scene';

export type { CheckScene };

export function CheckIllustration({ scene }: { scene: CheckScene }): ReactElement {
  return <Scene definition={CHECK_SCENES[scene]} />;
}

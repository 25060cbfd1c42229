import { requireNativeView } from 'expo';

import type { MagicTapComponent } from './magic-tap-view';

export const NativeMagicTapView: MagicTapComponent = requireNativeView('SprywayMagicTap');

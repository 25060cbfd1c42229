import { View } from 'react-native';

import type { MagicTapComponent } from './magic-tap-view';

/** TalkBack does not pass an equivalent gesture to apps. */
export const NativeMagicTapView: MagicTapComponent = View;

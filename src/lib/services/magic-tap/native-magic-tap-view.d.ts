import type { MagicTapComponent } from './magic-tap-view';

export declare const NativeMagicTapView: MagicTapComponent;

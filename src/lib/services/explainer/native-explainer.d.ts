import type { ExplainerService } from './explainer-service';

/** Apple's on-device model in the .ios.ts file, no model in the .android.ts file. */
export declare const nativeExplainer: ExplainerService;

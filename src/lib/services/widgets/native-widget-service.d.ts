import type { WidgetService } from './widget-service';

/**
 * WidgetKit in the .ios.ts file, an app widget in the .android.ts file. Call it while the entry
 * module loads: on Android it registers the headless task, which runs with no screen mounted.
 */
export declare function createNativeWidgetService(): WidgetService;

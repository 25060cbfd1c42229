import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';
import { renderAndroidWidget } from '@/widgets/android/render-widget';

import { readSnapshotFile, writeSnapshotFile } from './snapshot-file';
import type { WidgetService } from './widget-service';

/** Runs when a widget is added or resized, and at each `updatePeriodMillis` of app.json. */
async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  renderWidget(renderAndroidWidget(await readSnapshotFile(), new Date(), widgetInfo));
}

async function publishSnapshot(snapshot: WidgetSnapshot, now: Date): Promise<void> {
  try {
    writeSnapshotFile(snapshot);
  } finally {
    // A pause must reach the home screen even when the storage is full.
    await requestWidgetUpdate({
      widgetName: 'HomeScreenWidget',
      renderWidget: (widgetInfo) => renderAndroidWidget(snapshot, now, widgetInfo),
    });
  }
}

export function createNativeWidgetService(): WidgetService {
  registerWidgetTaskHandler(handleWidgetTask);
  return { publishSnapshot };
}

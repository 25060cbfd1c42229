import { File, Paths } from 'expo-file-system';
import * as z from 'zod/mini';

import { ACTIONS } from '@/lib/content/actions/action-library';
import { PALETTE_KEYS } from '@/lib/content/taxonomy';
import { WEEKDAY_INDEXES } from '@/lib/domain/calendar';
import { DEFAULT_SETTINGS } from '@/lib/domain/default-settings';
import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';

const snapshotSchema = z.object({
  paletteKey: z.enum(PALETTE_KEYS),
  isSetupComplete: z.boolean(),
  week: z.nullable(
    z.object({
      weekStart: z.string(),
      actionKey: z.enum(ACTIONS.map(({ key }) => key)),
      isDone: z.boolean(),
      loggedWeekdays: z.array(z.literal(WEEKDAY_INDEXES)),
      isCheckInDue: z.boolean(),
    }),
  ),
});

function getSnapshotFile(): File {
  return new File(Paths.document, 'widget-snapshot.json');
}

export function writeSnapshotFile(snapshot: WidgetSnapshot): void {
  getSnapshotFile().write(JSON.stringify(snapshot));
}

/**
 * With no file, the app has never been opened. A file that is damaged, or that an incompatible
 * version wrote, gives the neutral state until the app is next opened.
 */
export async function readSnapshotFile(): Promise<WidgetSnapshot> {
  const file = getSnapshotFile();
  try {
    return snapshotSchema.parse(JSON.parse(await file.text()));
  } catch {
    return { paletteKey: DEFAULT_SETTINGS.paletteKey, isSetupComplete: file.exists, week: null };
  }
}

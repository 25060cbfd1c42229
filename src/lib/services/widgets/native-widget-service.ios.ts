import { createWidget } from 'expo-widgets';

import { addLocalDays, getWeekStart, parseLocalDate } from '@/lib/domain/calendar';
import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';
import { HomeScreenWidget } from '@/widgets/ios/home-screen-widget';
import { LockScreenWidget } from '@/widgets/ios/lock-screen-widget';
import { getIosWidgetProps } from '@/widgets/ios/widget-props';

import type { WidgetService } from './widget-service';

function updateTimelines(snapshot: WidgetSnapshot, now: Date): void {
  // The extension only replays its timeline, so next week's entry is computed in advance.
  const nextMonday = parseLocalDate(addLocalDays(getWeekStart(now), 7));
  const timeline = [now, nextMonday].map((date) => ({
    date,
    props: getIosWidgetProps(snapshot, date),
  }));
  // The names are those of the expo-widgets entries in app.json.
  createWidget('HomeScreenWidget', HomeScreenWidget).updateTimeline(timeline);
  createWidget('LockScreenWidget', LockScreenWidget).updateTimeline(timeline);
}

export function createNativeWidgetService(): WidgetService {
  return {
    publishSnapshot: (snapshot, now) =>
      Promise.resolve().then(() => updateTimelines(snapshot, now)),
  };
}

import { useEffect } from 'react';

import { getWidgetSnapshot } from '@/lib/domain/widget-snapshot';

import { useRuntime } from './context';

/** Publishes the widget snapshot on launch, on each foreground and whenever a command changes it. */
export function useWidgetSync(): void {
  const { services, store } = useRuntime();

  useEffect(() => {
    let publishedJson: string | null = null;

    function publishChanges(): void {
      const { settings, user } = store.getState();
      const snapshot = getWidgetSnapshot(settings.paletteKey, user);
      const json = JSON.stringify(snapshot);
      if (json === publishedJson) return;
      publishedJson = json;
      services.widgets.publishSnapshot(snapshot, services.clock.getNow()).catch(() => {
        // The next command retries.
        publishedJson = null;
      });
    }

    publishChanges();
    const unsubscribeFromStore = store.subscribe(publishChanges);
    // A time zone change moves next Monday's midnight without changing the snapshot.
    const unsubscribeFromAppState = services.subscribeToAppState((isActive) => {
      if (isActive) publishChanges();
      else publishedJson = null;
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromAppState();
    };
  }, [services, store]);
}

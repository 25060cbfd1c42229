import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';

export interface WidgetService {
  /** Replaces everything that the widgets have stored with `snapshot`, and redraws them. */
  publishSnapshot: (snapshot: WidgetSnapshot, now: Date) => Promise<void>;
}

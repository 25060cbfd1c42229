import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';
import type { WidgetService } from '@/lib/services/widgets/widget-service';

import { createPendingPromise, type ModalFake } from './fake-modes';

export interface FakeWidgets extends WidgetService, ModalFake<'succeed' | 'fail' | 'hang'> {
  /** Oldest first. */
  publishedSnapshots: WidgetSnapshot[];
}

export function createFakeWidgets(): FakeWidgets {
  const fake: FakeWidgets = {
    modes: ['succeed', 'fail', 'hang'],
    mode: 'succeed',
    publishedSnapshots: [],
    publishSnapshot: async (snapshot) => {
      if (fake.mode === 'fail') throw new Error('publishSnapshot failed because mode is "fail"');
      if (fake.mode === 'hang') await createPendingPromise();
      fake.publishedSnapshots.push(snapshot);
    },
  };
  return fake;
}

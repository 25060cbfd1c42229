import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import type { HealthSource } from '@/lib/services/health/health-source';
import { createPendingPromise, type ModalFake } from '@dev/fake-modes';
import { generateHealthValues } from '@dev/samples/health-values';

/**
 * - partial: only steps are granted.
 * - empty: a denial on iOS, which reports a grant and returns no data.
 * - revoked: nothing is readable until the prompt is shown again.
 */
const MODES = [
  'grant',
  'partial',
  'deny',
  'empty',
  'revoked',
  'unavailable',
  'updateRequired',
  'error',
  'hang',
] as const;
type Mode = (typeof MODES)[number];

const READABLE_METRICS: Partial<Record<Mode, readonly HealthMetric[]>> = {
  grant: HEALTH_METRICS,
  partial: ['steps'],
  empty: HEALTH_METRICS,
};

export type FakeHealthSource = HealthSource & ModalFake<Mode>;

export function createFakeHealthSource(): FakeHealthSource {
  function createReply<Value>(value: Value): Promise<Value> {
    if (fake.mode === 'hang') return createPendingPromise();
    if (fake.mode === 'error') return Promise.reject(new Error('health mode is "error"'));
    return Promise.resolve(value);
  }

  const fake: FakeHealthSource = {
    modes: MODES,
    mode: 'grant',
    // Only Health Connect can require an update.
    get storeName() {
      return fake.mode === 'updateRequired' ? 'Health Connect' : 'Apple Health';
    },
    permissionInstructions: 'In the Health app, tap your picture, then Apps, then Spryway.',
    getAvailability: () =>
      createReply(
        fake.mode === 'unavailable' || fake.mode === 'updateRequired' ? fake.mode : 'available',
      ),
    requestPermission: () => {
      if (fake.mode === 'revoked') fake.mode = 'grant';
      return createReply(READABLE_METRICS[fake.mode] ? 'granted' : 'denied');
    },
    getReadableMetrics: () => createReply(READABLE_METRICS[fake.mode] ?? []),
    readDailyValues: (metric, { start, end }) => {
      const values = fake.mode === 'empty' ? [] : generateHealthValues(start, end);
      return createReply(values.filter((value) => value.metric === metric));
    },
    openSettings: () => createReply(undefined),
  };
  return fake;
}

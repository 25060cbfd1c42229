import type { HealthSource } from '@/lib/services/health/health-source';
import type { ModalFake } from '@dev/fake-modes';

const MODES = ['grant', 'deny', 'unavailable'] as const;

export type FakeHealthSource = HealthSource & ModalFake<(typeof MODES)[number]>;

export function createFakeHealthSource(): FakeHealthSource {
  const fake: FakeHealthSource = {
    modes: MODES,
    mode: 'grant',
    storeName: 'Apple Health',
    getAvailability: () =>
      Promise.resolve(fake.mode === 'unavailable' ? 'unavailable' : 'available'),
    requestPermission: () => Promise.resolve(fake.mode === 'grant' ? 'granted' : 'denied'),
    openSettings: () => Promise.resolve(),
  };
  return fake;
}

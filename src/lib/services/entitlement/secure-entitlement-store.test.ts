import * as SecureStore from 'expo-secure-store';

import { FREE_ENTITLEMENT } from '@/lib/domain/access';

import { tryReadEntitlement } from './entitlement-store';
import { secureEntitlementStore } from './secure-entitlement-store';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

let storedJson: string | null;

beforeEach(() => {
  storedJson = null;
  jest.mocked(SecureStore.getItem).mockImplementation(() => storedJson);
  jest.mocked(SecureStore.setItem).mockImplementation((_, json) => void (storedJson = json));
});

it('reads the record that it wrote', () => {
  const entitlement = { ...FREE_ENTITLEMENT, isPro: true, expiresAt: 1_800_000_000_000 };

  secureEntitlementStore.write(entitlement);

  expect(secureEntitlementStore.read()).toEqual(entitlement);
});

it.each([null, '{"isPro":'])('returns null when the stored value is %p', (json) => {
  storedJson = json;

  expect(secureEntitlementStore.read()).toBeNull();
});

describe('after a failed read', () => {
  beforeEach(() => {
    jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
      throw new Error('keychain is locked');
    });
    tryReadEntitlement(secureEntitlementStore);
  });

  it.each(['scenarioTrialUsed', 'doctorPdfTrialUsed'] as const)('never resets %s', (field) => {
    secureEntitlementStore.write({ ...FREE_ENTITLEMENT, [field]: true });

    secureEntitlementStore.write(FREE_ENTITLEMENT);

    expect(secureEntitlementStore.read()?.[field]).toBe(true);
  });

  it('throws instead of overwriting a record that it cannot read', () => {
    jest.mocked(SecureStore.getItem).mockImplementation(() => {
      throw new Error('keychain is locked');
    });

    expect(() => secureEntitlementStore.write(FREE_ENTITLEMENT)).toThrow('keychain is locked');
  });
});

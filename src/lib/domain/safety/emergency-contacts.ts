const DEFAULT_EMERGENCY_NUMBER = '112';
const EMERGENCY_NUMBERS: Record<string, string> = {
  US: '911',
  CA: '911',
  GB: '999',
  AU: '000',
  NZ: '111',
};
const CRISIS_NUMBERS: Record<string, string> = {
  US: '988',
  CA: '988',
  GB: '116 123',
  IE: '116 123',
  AU: '13 11 14',
  NZ: '1737',
};

export function getEmergencyNumber(regionCode: string | null): string {
  return EMERGENCY_NUMBERS[regionCode ?? ''] ?? DEFAULT_EMERGENCY_NUMBER;
}

export function getCrisisNumber(regionCode: string | null): string {
  return CRISIS_NUMBERS[regionCode ?? ''] ?? getEmergencyNumber(regionCode);
}

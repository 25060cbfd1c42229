import type { PageSize } from '@/lib/services/files/file-service';

/** The regions whose paper size is US Letter in the Unicode CLDR supplemental data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

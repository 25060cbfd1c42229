import type { AgeBand } from '@/lib/content/norms/norm-tables';
import { type Sex, SEXES } from '@/lib/content/taxonomy';

export interface SexGroup<Row> {
  sex: string;
  /** Ascending by age. */
  rows: Row[];
}

/** Returns the rows for `sex`, else the "all" rows, else one group for each sex. */
export function selectSexGroups<Row extends AgeBand>(
  rows: readonly Row[],
  sex: Sex,
): SexGroup<Row>[] {
  const tableSex = [sex, 'all'].find((candidate) => rows.some((row) => row.sex === candidate));
  return (tableSex ? [tableSex] : SEXES).map((groupSex) => ({
    sex: groupSex,
    rows: rows.filter((row) => row.sex === groupSex),
  }));
}

/** Returns the band that contains `age`, or the nearest one. */
export function findAgeBand<Row extends AgeBand>(rows: readonly Row[], age: number): Row {
  const band = rows.findLast((row) => row.ageMin <= age) ?? rows[0];
  if (!band) throw new RangeError('rows must not be empty');
  return band;
}

export function isAgeInBand(band: AgeBand, age: number): boolean {
  return age >= band.ageMin && age <= (band.ageMax ?? Infinity);
}

function getMidpointAge({ ageMin, ageMax }: AgeBand): number {
  return ageMax === null ? ageMin + 2 : (ageMin + ageMax) / 2;
}

/** Interpolates between the scores of the two bands whose midpoints surround `age`. */
export function interpolateScoreByAge<Row extends AgeBand>(
  rows: readonly Row[],
  age: number,
  scoreRow: (row: Row) => number,
): number {
  const younger = rows.findLast((row) => getMidpointAge(row) <= age);
  const older = rows.find((row) => getMidpointAge(row) > age);
  if (!younger || !older) return scoreRow(findAgeBand(rows, age));

  const fraction =
    (age - getMidpointAge(younger)) / (getMidpointAge(older) - getMidpointAge(younger));
  return scoreRow(younger) * (1 - fraction) + scoreRow(older) * fraction;
}

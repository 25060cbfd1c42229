import { sum } from 'simple-statistics';
import * as z from 'zod/mini';

import { EMERGENCY_SIGNS } from './emergency-signs';
import { GOAL_PRESETS } from './goal-presets';
import { METHOD_GROUPS } from './methods';
import { NORM_TABLES } from './norms/norm-tables';
import { getSource, SOURCES } from './sources';

const TABLE_ENTRIES = Object.entries(NORM_TABLES);
const METHOD_SOURCE_KEYS = METHOD_GROUPS.flatMap(({ methods }) =>
  methods.flatMap(({ sourceKeys }) => sourceKeys),
);

describe('sources', () => {
  it('have a name, a citation and an HTTPS link', () => {
    const text = z.string().check(z.minLength(5));
    const schema = z.array(
      z.strictObject({
        key: text,
        shortName: text,
        citation: text,
        url: z.url({ protocol: /^https$/ }),
      }),
    );
    expect(schema.safeParse(SOURCES).error).toBeUndefined();
  });

  it('have unique keys', () => {
    expect(new Set(SOURCES.map(({ key }) => key)).size).toBe(SOURCES.length);
  });

  it('include every key that a method or an emergency sign cites', () => {
    const citedKeys = [
      ...METHOD_SOURCE_KEYS,
      ...Object.values(EMERGENCY_SIGNS).map(({ sourceKey }) => sourceKey),
    ];
    expect(SOURCES.map(({ key }) => key)).toEqual(expect.arrayContaining(citedKeys));
  });

  it('reject an unknown key', () => {
    expect(() => getSource('unknown')).toThrow('sourceKey "unknown" is not in sources.json');
  });
});

describe.each(TABLE_ENTRIES)('norm table %s', (_, table) => {
  it('is cited on the Sources screen', () => {
    expect(METHOD_SOURCE_KEYS).toContain(table.sourceKey);
  });

  it('has contiguous ascending age bands for each sex', () => {
    const gaps = ['female', 'male', 'all'].flatMap((sex) => {
      const rows = table.rows.filter((row) => row.sex === sex);
      return rows.slice(1).filter((row, index) => row.ageMin !== rows[index].ageMax + 1);
    });
    expect(gaps).toEqual([]);
  });
});

it.each(TABLE_ENTRIES.filter(([, table]) => 'percentiles' in table))(
  '%s has one ascending value for each percentile',
  (_, { percentiles, rows }) => {
    const invalidRows = rows.filter(
      ({ values }) =>
        values.length !== percentiles.length ||
        values.some((value, index) => value < values[index - 1]),
    );
    expect(invalidRows).toEqual([]);
  },
);

it.each(TABLE_ENTRIES.filter(([, table]) => 'answers' in table))(
  '%s has one share for each answer, summing to 100',
  (_, { answers, rows }) => {
    expect(
      rows.filter(
        ({ percents }) => percents.length !== answers.length || Math.abs(sum(percents) - 100) > 0.5,
      ),
    ).toEqual([]);
  },
);

it.each(Object.entries(GOAL_PRESETS))('the weights of preset %s sum to 100', (_, { weights }) => {
  expect(sum(Object.values(weights))).toBe(100);
});

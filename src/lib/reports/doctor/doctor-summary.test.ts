import type { DoctorSummary, SummarySectionKey } from '@/lib/domain/reports/doctor-summary-model';
import type { UserRecords } from '@/lib/domain/user-records';
import { getUserStatus } from '@/lib/domain/user-status';
import {
  buildCheckResult,
  buildGoal,
  buildHealthValues,
  buildProfile,
  buildRecords,
  buildSafetyPause,
  buildSettings,
  getTimeDaysAgo,
  NOW,
} from '@test/builders';

import { buildDoctorSummary, getFieldError } from './doctor-summary';
import { renderSummaryHtml } from './summary-html';

function buildSummary(
  overrides: Partial<UserRecords> = {},
  { name = '', question = '', canSeeAllDecades = false } = {},
) {
  const records = buildRecords(overrides);
  return buildDoctorSummary({
    user: getUserStatus(records, NOW),
    checkHistory: records.checkResults,
    today: '2027-01-14',
    name,
    question,
    canSeeAllDecades,
  });
}

function getBlocks({ sections }: DoctorSummary, sectionKey: SummarySectionKey) {
  return sections.find(({ key }) => key === sectionKey)?.blocks ?? [];
}

function getRowTexts(summary: DoctorSummary, sectionKey: SummarySectionKey) {
  return getBlocks(summary, sectionKey)
    .flatMap((block) => (block.kind === 'table' ? block.rows : []))
    .map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
}

function getParagraphs(summary: DoctorSummary, sectionKey: SummarySectionKey) {
  return getBlocks(summary, sectionKey).flatMap((block) =>
    block.kind === 'paragraph' ? block.text : [],
  );
}

describe('buildDoctorSummary', () => {
  it('starts with the name, age, sex and date', () => {
    expect(buildSummary({}, { name: ' Ada  Byrne ' })).toMatchObject({
      title: 'Health summary: Ada Byrne',
      subtitle:
        'Age 72 this year, female. Prepared January 14, 2027. Using Spryway since January 2027.',
    });
  });

  it('orders the sections from safety to the question', () => {
    const { sections } = buildSummary({}, { question: 'Can I hike?' });
    expect(sections.map(({ key }) => key)).toEqual([
      'safety',
      'checks',
      'habits',
      'goals',
      'question',
    ]);
  });

  it('omits a blank question', () => {
    expect(buildSummary({}, { question: ' \n' }).sections.at(-1)?.key).toBe('goals');
  });

  it('cites the source of each check that it shows', () => {
    expect(buildSummary({ checkResults: [buildCheckResult()] }).citations).toEqual([
      expect.stringMatching(/^Rikli RE, Jones CJ\. .* 1999;/),
    ]);
  });
});

describe('the safety section', () => {
  const oldTime = getTimeDaysAgo(400);
  const oldEvent = { startedAt: oldTime, clearedAt: oldTime, clearReason: 'feelWell' } as const;

  it('dates each event, newest first', () => {
    const clearedEvent = buildSafetyPause({
      trigger: 'fainting',
      startedAt: getTimeDaysAgo(10),
      clearedAt: getTimeDaysAgo(8),
      clearReason: 'spokeToDoctor',
    });
    const summary = buildSummary({ safetyPauses: [clearedEvent, buildSafetyPause()] });
    expect(getRowTexts(summary, 'safety')).toEqual([
      ['Fall', 'Jan 14, 2027', 'Exercise suggestions are paused'],
      ['Fainting', 'Jan 4, 2027', 'Spoke to a doctor; pause ended Jan 6, 2027'],
    ]);
  });

  it('only counts a cleared fall from over a year ago', () => {
    const summary = buildSummary({ safetyPauses: [buildSafetyPause(oldEvent)] });
    expect(getParagraphs(summary, 'safety')[1]).toMatch(/^1 earlier event not listed\./);
  });

  it('lists old chest pain that no doctor has heard about', () => {
    const safetyPauses = [buildSafetyPause({ ...oldEvent, trigger: 'chestPain' })];
    expect(getRowTexts(buildSummary({ safetyPauses }), 'safety')[0]?.[0]).toBe('Chest pain');
  });

  it('does not report unanswered safety questions as no events', () => {
    expect(getParagraphs(buildSummary(), 'safety')[0]).toMatch(/are not answered yet\.$/);
  });

  it.each([
    [null, 'Limitations: not answered.'],
    [[], 'Limitations: none reported.'],
    [['walkingAid' as const, 'hip' as const], 'Limitations: cane or walker, hip pain.'],
  ])('describes the limitations %j', (limitations, expected) => {
    const summary = buildSummary({ settings: buildSettings({ limitations }) });
    expect(getParagraphs(summary, 'safety')[1]).toBe(expected);
  });
});

describe('the checks section', () => {
  it('gives the latest result, the previous one and the reference range', () => {
    const checkResults = [buildCheckResult({ value: 9 }), buildCheckResult({ value: 12 })];
    expect(getRowTexts(buildSummary({ checkResults }), 'checks')).toEqual([
      ['30-second chair stand', '12 stands', '9 stands', '10 to 15 stands'],
    ]);
  });

  it.each([
    [{ value: 7 }, '7 stands, below range'],
    [{ type: 'balance4', value: 2 }, '2 of 4 stages, tandem not held'],
    [{ value: 0, unable: true }, 'Skipped for safety'],
    [{ type: 'grip', value: 25 }, '25 kg'],
  ] as const)('describes the result %j as "%s"', (result, expected) => {
    const summary = buildSummary({ checkResults: [buildCheckResult(result)] });
    expect(getRowTexts(summary, 'checks')[0]?.[1]).toBe(expected);
  });

  it('gives the range of each sex when the profile has none', () => {
    const records = { profile: buildProfile({ sex: null }), checkResults: [buildCheckResult()] };
    expect(getRowTexts(buildSummary(records), 'checks')[0]?.[3]).toBe(
      '10 to 15 stands / 12 to 17 stands',
    );
  });
});

describe('the habits section', () => {
  it('gives walking speed in m/s for a user with imperial units', () => {
    const summary = buildSummary({ healthValues: buildHealthValues('walkSpeed', 1.05) });
    expect(getBlocks(summary, 'habits')).toContainEqual({
      kind: 'figures',
      figures: [{ label: 'Walking speed', value: '1.05 m/s' }],
    });
  });
});

describe('the goals section', () => {
  it.each([
    [false, 'At Risk at 80'],
    [true, 'At Risk at 80, At Risk at 85'],
  ])('with canSeeAllDecades %s gives the outlook "%s"', (canSeeAllDecades, expected) => {
    const summary = buildSummary({ checkResults: [buildCheckResult()] }, { canSeeAllDecades });
    expect(getRowTexts(summary, 'goals')).toEqual([
      ['Get up from the floor', '85', '45', expected],
    ]);
  });
});

describe('renderSummaryHtml', () => {
  it.each([
    ['<img src=x>', '&lt;img src=x&gt;'],
    ['=1+1', '=1+1'],
    ['Walk "el Camino", all of it', 'Walk &quot;el Camino&quot;, all of it'],
    ['孫と遊ぶ', '孫と遊ぶ'],
  ])('keeps the goal title %s as text', (customTitle, expected) => {
    const summary = buildSummary({ goals: [buildGoal({ presetKey: null, customTitle })] });
    expect(renderSummaryHtml(summary)).toContain(`<th scope="row">${expected}</th>`);
  });

  it.each(['name', 'question'])('escapes markup in the %s', (field) => {
    const html = renderSummaryHtml(buildSummary({}, { [field]: '</title><script>' }));
    expect(html).toContain('&lt;/title&gt;&lt;script&gt;');
    expect(html).not.toContain('<script');
  });
});

describe('getFieldError', () => {
  it('counts code points, not UTF-16 units', () => {
    expect(getFieldError('name', '𠮷'.repeat(60))).toBeNull();
  });

  it('names the limit and the length', () => {
    expect(getFieldError('question', 'a'.repeat(241))).toBe(
      'Use up to 240 characters. You have 241.',
    );
  });
});

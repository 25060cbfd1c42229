import { NOW } from '@test/builders';
import { buildWidgetSnapshot, WIDGET_SNAPSHOTS } from '@test/native/widget-fixtures';

import { getWidgetContent } from './widget-content';

describe('getWidgetContent', () => {
  it.each([
    ['notSetUp', 'Keep doing what you love. Tap to start.', 'spryway:///'],
    ['active', 'This week: Heel-to-toe walk. 2 of 3 days.', 'spryway:///action/heel-to-toe-walk'],
    [
      'checkInDue',
      'This week: Heel-to-toe walk. 2 of 3 days. Your weekly check-in is due.',
      'spryway:///',
    ],
    ['done', 'This week: Heel-to-toe walk. Done.', 'spryway:///action/heel-to-toe-walk'],
    ['newWeek', 'A new week is here. Tap to check in.', 'spryway:///check-in'],
    ['neutral', 'Spryway. Tap to open.', 'spryway:///'],
  ] as const)('labels and links the %s snapshot', (name, label, url) => {
    expect(getWidgetContent(WIDGET_SNAPSHOTS[name], NOW).link).toEqual({ label, url });
  });

  it.each([
    ['2027-01-17T23:59:59', 'done'],
    ['2027-01-18T00:00:00', 'newWeek'],
    ['2027-03-03T12:00:00', 'newWeek'],
  ])('at %s returns the state %s for a done action of the week of 2027-01-11', (time, state) => {
    expect(getWidgetContent(WIDGET_SNAPSHOTS.done, new Date(time)).state).toBe(state);
  });

  it.each(['neutral', 'notSetUp'] as const)('keeps the %s state in a later week', (state) => {
    expect(getWidgetContent(WIDGET_SNAPSHOTS[state], new Date('2027-01-18T08:00:00')).state).toBe(
      state,
    );
  });

  it('shows no day count for a one-time action', () => {
    const snapshot = buildWidgetSnapshot({ actionKey: 'eye-exam', loggedWeekdays: [] });
    expect(getWidgetContent(snapshot, NOW).detail).toBe('Just once');
  });

  it('marks the logged weekdays', () => {
    const { action } = getWidgetContent(buildWidgetSnapshot({ loggedWeekdays: [1, 6] }), NOW);
    expect(action?.days.map(({ isLogged }) => Number(isLogged))).toEqual([0, 1, 0, 0, 0, 0, 1]);
  });

  it('returns a progress of 1 for an action marked done before its daysPerWeek', () => {
    const snapshot = buildWidgetSnapshot({ isDone: true, loggedWeekdays: [0] });
    expect(getWidgetContent(snapshot, NOW).action?.progress).toBe(1);
  });
});

import { getHistorySegments, selectMarkerPoints } from './history-series';

const MS_PER_WEEK = 7 * 86_400_000;

function buildWeeklyPoints(firstWeek: number, pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    time: (firstWeek + index) * MS_PER_WEEK,
    value: firstWeek + index,
  }));
}

describe('getHistorySegments', () => {
  it('breaks the line at a missing week', () => {
    const segments = [buildWeeklyPoints(0, 2), buildWeeklyPoints(3, 2)];
    expect(getHistorySegments(segments.flat(), 7)).toEqual(segments);
  });

  it('reduces 520 points to 58', () => {
    expect(getHistorySegments(buildWeeklyPoints(0, 520), 7).flat()).toHaveLength(58);
  });

  it('never averages across a gap', () => {
    const points = [...buildWeeklyPoints(0, 1), ...buildWeeklyPoints(10, 519)];
    expect(getHistorySegments(points, 7)[0]).toEqual([{ time: 0, value: 0 }]);
  });
});

describe('selectMarkerPoints', () => {
  it('marks every point of a short series', () => {
    expect(selectMarkerPoints([buildWeeklyPoints(0, 14)])).toHaveLength(14);
  });

  it('marks the isolated points and the last point of a long series', () => {
    const markers = selectMarkerPoints([buildWeeklyPoints(0, 1), buildWeeklyPoints(5, 20)]);
    expect(markers.map(({ value }) => value)).toEqual([0, 24]);
  });
});

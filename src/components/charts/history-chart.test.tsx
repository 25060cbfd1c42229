import { render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/lib/theme/theme';
import { getTimeDaysAgo } from '@test/builders';

import { HistoryChart } from './history-chart';

/** Renders one point a week up to 2027-01-14, with values that count from 40 to 69 and repeat. */
function renderChart(pointCount: number, maxGapDays = 7) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    time: getTimeDaysAgo(7 * (pointCount - 1 - index)),
    value: 40 + (index % 30),
  }));
  render(
    <ThemeProvider paletteKey="sunrise">
      <HistoryChart
        name="Move"
        color="walking"
        points={points}
        formatValue={String}
        maxGapDays={maxGapDays}
      />
    </ThemeProvider>,
  );
}

describe('HistoryChart', () => {
  it('shows a sentence for 0 points', () => {
    renderChart(0);
    expect(screen.getByText('Nothing to chart for this period yet.')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Chart of Move: 40 on January 14, 2027'],
    [2, 'Chart of Move: 40 on January 7, 2027 to 41 on January 14, 2027'],
    [520, 'Chart of Move: 40 on February 2, 2017 to 49 on January 14, 2027. Lowest 40, highest 69'],
  ])('has a text equivalent for %d points', (pointCount, name) => {
    renderChart(pointCount);
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it.each([1, 2, 520])('draws %d points with finite coordinates', (pointCount) => {
    renderChart(pointCount);
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
  });

  it('labels a series of several years by month and year', () => {
    renderChart(520);
    expect(screen.getByText('Feb 2017')).toBeOnTheScreen();
  });

  it('counts the gaps in the text equivalent', () => {
    renderChart(3, 6);
    expect(screen.getByRole('img', { name: /2 gaps with no data$/ })).toBeOnTheScreen();
  });
});

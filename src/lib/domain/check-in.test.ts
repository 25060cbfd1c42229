import { buildCheckIn } from '@test/builders';

import { getCheckInDate } from './check-in';

describe('getCheckInDate', () => {
  it('stays in the stored week when the time zone moves submittedAt to Monday', () => {
    const submittedAt = new Date('2027-01-11T03:00:00').getTime();
    expect(getCheckInDate(buildCheckIn({ weekStart: '2027-01-04', submittedAt }))).toBe(
      '2027-01-10',
    );
  });
});

import { subtractIntervals, sumSleepMinutes } from './sleep';

/** `start` and `end` are local times in 2027, as MM-DDTHH:mm. */
function buildInterval(start: string, end: string) {
  return { start: new Date(`2027-${start}`), end: new Date(`2027-${end}`) };
}

const NIGHT = buildInterval('01-11T23:00', '01-12T06:00');

describe('sumSleepMinutes', () => {
  it('counts the union of two sources on the wake date', () => {
    expect(sumSleepMinutes([buildInterval('01-11T23:30', '01-12T06:30'), NIGHT])).toEqual([
      { dayDate: '2027-01-12', value: 450 },
    ]);
  });

  it('counts a nested interval once', () => {
    expect(sumSleepMinutes([NIGHT, buildInterval('01-12T01:00', '01-12T02:00')])).toEqual([
      { dayDate: '2027-01-12', value: 420 },
    ]);
  });

  it('joins intervals 119 minutes apart without counting the gap', () => {
    expect(sumSleepMinutes([buildInterval('01-11T20:01', '01-11T21:01'), NIGHT])).toEqual([
      { dayDate: '2027-01-12', value: 480 },
    ]);
  });

  it('separates intervals 120 minutes apart', () => {
    expect(sumSleepMinutes([buildInterval('01-11T20:00', '01-11T21:00'), NIGHT])).toEqual([
      { dayDate: '2027-01-11', value: 60 },
      { dayDate: '2027-01-12', value: 420 },
    ]);
  });

  it('adds a nap to its date', () => {
    expect(sumSleepMinutes([NIGHT, buildInterval('01-12T14:00', '01-12T14:30')])).toEqual([
      { dayDate: '2027-01-12', value: 450 },
    ]);
  });

  it('counts elapsed time when daylight saving time starts', () => {
    expect(sumSleepMinutes([buildInterval('03-13T23:00', '03-14T07:00')])).toEqual([
      { dayDate: '2027-03-14', value: 420 },
    ]);
  });

  it.each([
    ['a reversed', buildInterval('01-12T06:00', '01-11T23:00')],
    ['an empty', buildInterval('01-12T06:00', '01-12T06:00')],
    ['an invalid', { start: NIGHT.start, end: new Date(NaN) }],
  ])('ignores %s interval', (_, interval) => {
    expect(sumSleepMinutes([interval])).toEqual([]);
  });
});

describe('subtractIntervals', () => {
  it('splits the interval around an exclusion', () => {
    expect(subtractIntervals(NIGHT, [buildInterval('01-12T01:00', '01-12T02:00')])).toEqual([
      buildInterval('01-11T23:00', '01-12T01:00'),
      buildInterval('01-12T02:00', '01-12T06:00'),
    ]);
  });

  it('ignores an exclusion outside the interval', () => {
    expect(subtractIntervals(NIGHT, [buildInterval('01-12T07:00', '01-12T08:00')])).toEqual([
      NIGHT,
    ]);
  });

  it('returns no part when an exclusion covers the interval', () => {
    expect(subtractIntervals(NIGHT, [NIGHT])).toEqual([]);
  });
});

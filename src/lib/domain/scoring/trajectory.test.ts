import { getTrajectoryRows } from './trajectory';

it.each([
  [[72, 75, 80, 90], [90]],
  [
    [70, 80, 85, 90],
    [85, 90],
  ],
  [[107, 112], []],
])('locks, of the ages %j, only %j for a free user', (ages, expected) => {
  const rows = getTrajectoryRows(
    ages.map((age) => ({ age })),
    ages[0],
    false,
  );
  expect(rows.filter(({ point }) => point === null).map(({ age }) => age)).toEqual(expected);
});

import activityDays from './activity-days.json';
import balance4 from './balance-stages.json';
import chairStandIndependence from './chair-stand-independence.json';
import chairStand from './chair-stand.json';
import grip from './grip.json';
import mood from './mood.json';
import restingHr from './resting-heart-rate.json';
import singleLeg from './single-leg.json';
import sleepMin from './sleep-duration.json';
import sleepQuality from './sleep-quality.json';
import social from './social.json';
import steps from './steps.json';
import strengthSessions from './strength-sessions.json';
import walkSpeed from './walk-speed.json';

/** The fields of every norm row. Ages are inclusive, and a null `ageMax` is open-ended. */
export interface AgeBand {
  /** "female", "male" or "all". */
  sex: string;
  ageMin: number;
  ageMax: number | null;
  /** The row is derived by Spryway and is not in the source. */
  isEstimate?: boolean;
}

interface QuartileRow extends AgeBand {
  p25: number;
  p75: number;
}

/** The source starts at 60. Younger bands scale its first band by the age trend of tveter_2014. */
const YOUNGER_CHAIR_STAND_BANDS = [
  { ageMin: 40, ageMax: 54, factor: 1.17 },
  { ageMin: 55, ageMax: 59, factor: 1.08 },
];

const chairStandRows: QuartileRow[] = [
  ...YOUNGER_CHAIR_STAND_BANDS.flatMap(({ ageMin, ageMax, factor }) =>
    chairStand.rows
      .filter((row) => row.ageMin === 60)
      .map(({ sex, p25, p75 }) => ({
        sex,
        ageMin,
        ageMax,
        p25: p25 * factor,
        p75: p75 * factor,
        isEstimate: true,
      })),
  ),
  ...chairStand.rows,
];

/**
 * In a table with `percentiles`, `row.values[i]` is the value at `percentiles[i]`. In a table with
 * `answers`, `row.percents[i]` is the share of people who gave `answers[i]`.
 */
export const NORM_TABLES = {
  chairStand: { ...chairStand, rows: chairStandRows },
  chairStandIndependence,
  balance4,
  singleLeg,
  grip,
  walkSpeed,
  steps,
  restingHr,
  sleepMin,
  activityDays,
  strengthSessions,
  sleepQuality,
  social,
  mood,
};

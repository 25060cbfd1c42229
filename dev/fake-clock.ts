/** A clock that runs at normal speed from whatever time it is set to. */
export interface FakeClock {
  offsetMs: number;
  getNow: () => Date;
  setNow: (now: Date) => void;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    offsetMs: 0,
    getNow: () => new Date(Date.now() + clock.offsetMs),
    setNow: (now) => {
      clock.offsetMs = now.getTime() - Date.now();
    },
  };
  return clock;
}

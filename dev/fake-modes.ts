/** A fake whose behavior a test or the dev menu sets by assigning `mode`. */
export interface ModalFake<Mode extends string = string> {
  readonly modes: readonly Mode[];
  mode: Mode;
}

function isModalFake(service: unknown): service is ModalFake {
  return typeof service === 'object' && service !== null && 'modes' in service;
}

/** Lists the entries of `services` that have modes, by service name. */
export function listModalFakes(services: object): [string, ModalFake][] {
  return Object.entries(services).filter((entry): entry is [string, ModalFake] =>
    isModalFake(entry[1]),
  );
}

export function getFakeModes(services: object): Record<string, string> {
  return Object.fromEntries(listModalFakes(services).map(([name, fake]) => [name, fake.mode]));
}

/** Sets the mode of each fake that `modes` names. Other keys are ignored. */
export function setFakeModes(services: object, modes: Partial<Record<string, string>>): void {
  for (const [name, fake] of listModalFakes(services)) {
    const mode = modes[name] ?? fake.mode;
    if (!fake.modes.includes(mode))
      throw new RangeError(
        `${name} mode must be one of ${fake.modes.join(', ')}, received ${mode}`,
      );
    fake.mode = mode;
  }
}

/** Returns a promise that never settles, for a fake's "hang" mode. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

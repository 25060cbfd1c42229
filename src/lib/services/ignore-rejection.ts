/** Runs a best-effort call, such as a haptic, whose failure needs no response from the app. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

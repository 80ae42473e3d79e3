/** A phone gets its releases from the app store. */
export function keepUpToDate(): void {}

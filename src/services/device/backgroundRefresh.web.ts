/** A closed page runs nothing. */
export function refreshInBackground(_everyMinutes: number, _refresh: () => Promise<void>): void {}

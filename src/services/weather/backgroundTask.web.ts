/** A closed page runs nothing. */
export function wantBackgroundTask(_wanted: boolean): void {}

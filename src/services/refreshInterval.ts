export const REFRESH_EVERY_MINUTES = 6 * 60;

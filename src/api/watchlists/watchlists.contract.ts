export function watchlistsContract(_start) {}

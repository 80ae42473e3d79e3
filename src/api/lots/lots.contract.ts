export function lotsContract(_start) {}

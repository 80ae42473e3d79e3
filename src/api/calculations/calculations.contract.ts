export function calculationsContract(_start) {}

export function companiesContract(_start) {}

export function notificationsContract(_start) {}

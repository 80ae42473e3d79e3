/** Calls `listener` when a connection returns. It is a hint to try again, never a reason not to try. */
export function onReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}

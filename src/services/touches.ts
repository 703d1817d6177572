const listeners = new Set<() => void>();

/** Calls `listener` whenever the user is active: a touch that counts, a key, or a screen reader's activation. */
export function onTouch(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function noteActivity(): void {
  listeners.forEach((listener) => listener());
}

/** Calls back once what has just been rendered is on its way to the screen. Gives a way to cancel. */
export function afterPaint(callback: () => void): () => void {
  const timer = setTimeout(callback);
  return () => clearTimeout(timer);
}

/** A new observer reports in the next frame, and a message sent from there arrives after that frame's paint. */
export function afterPaint(callback: () => void): () => void {
  const { port1, port2 } = new MessageChannel();
  const observer = new ResizeObserver(() => port2.postMessage(null));
  const cancel = (): void => {
    observer.disconnect();
    port1.close();
  };
  port1.onmessage = () => {
    cancel();
    callback();
  };
  // A hidden tab draws no frames.
  if (document.hidden) port2.postMessage(null);
  else observer.observe(document.documentElement);
  return cancel;
}

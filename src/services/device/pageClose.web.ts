export function askBeforeClosing(shouldAsk: () => boolean): () => void {
  const onUnload = (event: BeforeUnloadEvent): void => {
    if (shouldAsk()) event.preventDefault();
  };
  addEventListener('beforeunload', onUnload);
  return () => removeEventListener('beforeunload', onUnload);
}

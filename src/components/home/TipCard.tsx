export function TipCard(): null {
  return null;
}

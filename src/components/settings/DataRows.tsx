export function DataRows(): null {
  return null;
}

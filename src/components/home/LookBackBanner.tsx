export function LookBackBanner(): null {
  return null;
}

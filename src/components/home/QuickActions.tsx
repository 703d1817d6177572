export function QuickActions(): null {
  return null;
}

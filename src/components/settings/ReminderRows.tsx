export function ReminderRows(): null {
  return null;
}

import type { WarningSign } from '@/domain/records';
export function WarningSignSheet(_props: { date?: string; sign?: WarningSign }): null {
  return null;
}

import type { Dose } from '@/domain/records';
export function DoseSheet(_props: { date?: string; dose?: Dose }): null {
  return null;
}

import type { KnownMedicine } from '@/domain/medicines/medicines';
import { MEDICATION_TYPES } from '@/domain/records/records';
import list from './medicine-names.json';

export const KNOWN_MEDICINES: readonly KnownMedicine[] = MEDICATION_TYPES.flatMap((type) =>
  list.names[type].map((name) => ({ name, type })),
);

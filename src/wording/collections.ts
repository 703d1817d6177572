import type { Collection } from '@/domain/records/records';

export const COLLECTION_WORDS: Record<Collection, { one: string; many: string }> = {
  episodes: { one: 'episode', many: 'Episodes' },
  doses: { one: 'dose', many: 'Doses' },
  medications: { one: 'medicine', many: 'Medicines' },
  dailyLogs: { one: 'daily log', many: 'Daily logs' },
  warningSigns: { one: 'warning sign', many: 'Warning signs' },
  lookBacks: { one: 'look-back', many: 'Look-backs' },
  appointments: { one: 'appointment', many: 'Appointments' },
};

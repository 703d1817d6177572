import type { Collection } from '@/domain/records/records';
import { counted } from './formats';

interface CollectionWords {
  title: string;
  /** Names a record by its place in a file. */
  nth: (place: number) => string;
  count: (count: number) => string;
}

export const COLLECTION_WORDS: Record<Collection, CollectionWords> = {
  episodes: { title: 'Episodes', nth: (n) => `Episode ${n}`, count: (n) => counted(n, 'episode') },
  doses: { title: 'Doses', nth: (n) => `Dose ${n}`, count: (n) => counted(n, 'dose') },
  medications: { title: 'Medicines', nth: (n) => `Medicine ${n}`, count: (n) => counted(n, 'medicine') },
  dailyLogs: { title: 'Daily logs', nth: (n) => `Daily log ${n}`, count: (n) => counted(n, 'daily log') },
  warningSigns: {
    title: 'Warning signs',
    nth: (n) => `Warning sign ${n}`,
    count: (n) => counted(n, 'warning sign'),
  },
  lookBacks: { title: 'Look-backs', nth: (n) => `Look-back ${n}`, count: (n) => counted(n, 'look-back') },
  appointments: {
    title: 'Appointments',
    nth: (n) => `Appointment ${n}`,
    count: (n) => counted(n, 'appointment'),
  },
  weatherDays: {
    title: 'Weather days',
    nth: (n) => `Weather day ${n}`,
    count: (n) => counted(n, 'weather day'),
  },
};

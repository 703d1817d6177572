import { dose, medicine } from './samples';

export const TEN_TRIPTAN_DAYS = {
  medications: [medicine('Sumatriptan', 'triptan')],
  doses: Array.from({ length: 10 }, (_, index) =>
    dose('Sumatriptan', `2027-03-${String(index + 1).padStart(2, '0')}T08:00:00+01:00`),
  ),
};

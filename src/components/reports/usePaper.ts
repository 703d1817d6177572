import { countryAt } from '@/data/bundled/emergencyNumbers';
import { paperFor, type Paper } from '@/reports/paper';
import { useClock } from '@/stores/clock';

/** The paper of the country where the device is. */
export const usePaper = (): Paper => useClock(({ zone, region }) => paperFor(countryAt(zone, region)));

import { isAxiosError } from 'axios';
import * as v from 'valibot';
import { SERIES, type FetchFailure, type Forecast } from '@/domain/weather/forecast';
import type { Coordinates } from '@/domain/weather/place';
import { CREDIT_HEADER, SAMPLE_SOURCE, SOURCE_HEADER } from '@/domain/wire';
import { backend, hasBackend } from '@/services/backend';

const LONGEST_CREDIT = 300;

/** Rejects on a timeout, on any status but 2xx, and on a malformed reply. */
export async function fetchForecast({
  lat,
  lon,
}: Coordinates): Promise<Pick<Forecast, 'points' | 'sample' | 'credit'>> {
  if (!hasBackend) throw new Error('This build has no backend address.');
  const { data, headers } = await backend.get<unknown>('/forecast', { params: { lat, lon } });
  const header = (name: string): string => String(headers[name.toLowerCase()] ?? '');
  return {
    points: v.parse(SERIES, data, { abortEarly: true }),
    sample: header(SOURCE_HEADER) === SAMPLE_SOURCE,
    credit: header(CREDIT_HEADER).slice(0, LONGEST_CREDIT) || undefined,
  };
}

/** The backend's own refusal. A 404 from anything else says nothing about the place. */
const OUTSIDE = v.object({ status: v.literal(404), data: v.object({ error: v.string() }) });

export const fetchFailureOf = (error: unknown): FetchFailure =>
  isAxiosError(error) && v.is(OUTSIDE, error.response) ? 'outside' : 'failed';

import type { Appointment } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { dateOf, instantOf } from '@/domain/time/timestamps';

/** An appointment stays ahead for the whole of its date, because clinics run late. One with no date never passes. */
export const hasPassed = ({ at }: Pick<Appointment, 'at'>, today: DateKey): boolean =>
  at !== undefined && dateOf(at) < today;

const placeInTime = ({ at }: Appointment): number => (at ? instantOf(at) : Number.MAX_SAFE_INTEGER);

/** Those with no date come last. */
export const byAppointmentTime = (a: Appointment, b: Appointment): number => placeInTime(a) - placeInTime(b);

export const nextAppointment = (
  appointments: readonly Appointment[],
  today: DateKey,
): Appointment | undefined =>
  appointments.filter((appointment) => !hasPassed(appointment, today)).sort(byAppointmentTime)[0];

export const isBlank = ({ at, place, questions }: Appointment): boolean =>
  !at && !place && questions.length === 0;

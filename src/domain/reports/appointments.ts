import type { Appointment } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { dateOf, instantOf } from '@/domain/time/timestamps';

/** An appointment stays ahead for the whole of its date, because clinics run late. */
export const hasPassed = ({ at }: Appointment, today: DateKey): boolean => dateOf(at) < today;

export const byAppointmentTime = (a: Appointment, b: Appointment): number =>
  instantOf(a.at) - instantOf(b.at);

export const nextAppointment = (
  appointments: readonly Appointment[],
  today: DateKey,
): Appointment | undefined =>
  appointments.filter((appointment) => !hasPassed(appointment, today)).sort(byAppointmentTime)[0];

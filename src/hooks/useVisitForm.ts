import { useState } from 'react';
import { hasPassed, nextAppointment, tidied } from '@/domain/appointments';
import { shiftDate } from '@/domain/dates';
import { put } from '@/domain/edits';
import type { Appointment } from '@/domain/records';
import { fromWallTime } from '@/domain/timestamps';
import { newId } from '@/services/ids';
import { deleteWithUndo, save } from '@/stores/saving';
import { showToast } from '@/stores/toast';
import { useCalendar } from './useCalendar';

const NAME = 'Appointment';

interface VisitForm {
  appointment: Appointment;
  /** False for one that has not been saved yet. */
  exists: boolean;
  changed: boolean;
  dateError?: string;
  change: (changes: Partial<Appointment>) => void;
  save: () => Promise<void>;
  remove: () => void;
}

/** Shows the next appointment, or a new one for tomorrow, and holds changes until they are saved. */
export function useVisitForm(appointments: readonly Appointment[]): VisitForm {
  const { today, zone } = useCalendar();
  const [draft, setDraft] = useState<Appointment>();
  const appointment = draft ??
    nextAppointment(appointments, today) ?? {
      id: '',
      at: fromWallTime(`${shiftDate(today, 1)}T09:00:00`, zone),
      place: '',
      questions: [],
    };
  const saved = appointments.find(({ id }) => id === appointment.id);
  return {
    appointment,
    exists: saved !== undefined,
    changed: draft !== undefined && JSON.stringify(tidied(draft)) !== JSON.stringify(saved),
    dateError: hasPassed(appointment, today) ? 'This date has passed.' : undefined,
    change: (changes) => setDraft({ ...appointment, ...changes }),
    async save() {
      // From here on the diary holds it, stored or waiting for Retry.
      const saving = save(
        NAME,
        put('appointments', tidied({ ...appointment, id: appointment.id || newId() })),
      );
      setDraft(undefined);
      if (await saving) showToast(`${NAME} saved`);
    },
    remove() {
      setDraft(undefined);
      if (saved) void deleteWithUndo(NAME, 'appointments', saved);
    },
  };
}

import { create } from 'zustand';
import type { DateKey } from '@/domain/time/dates';

/** With an `id`, the sheet edits that record. Without one it adds a record, for `date` or else for now. */
export type SheetRequest =
  | { name: 'headache' | 'end' | 'dose' | 'warningSign'; id: string }
  | { name: 'dose' | 'warningSign'; id?: undefined; date?: DateKey };

export const useSheet = create<{ sheet?: SheetRequest }>(() => ({}));

export const openSheet = (sheet: SheetRequest): void => useSheet.setState({ sheet });

export const closeSheet = (): void => useSheet.setState({ sheet: undefined });

/** True while a sheet is drawn. It then shows the status bars, in place of the screen under it. */
export const useSheetShowing = create<boolean>(() => false);

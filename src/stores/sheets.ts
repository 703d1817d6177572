import { create } from 'zustand';
import type { DateKey } from '@/domain/dates';
import type { Dose, WarningSign } from '@/domain/records';

/** With a record, the sheet edits it. Without one it adds a record, for `date` or else for now. */
export type SheetRequest =
  | { name: 'headache'; id: string }
  | { name: 'dose'; date?: DateKey; dose?: Dose }
  | { name: 'warningSign'; date?: DateKey; sign?: WarningSign };

export const useSheet = create<{ sheet?: SheetRequest }>(() => ({}));

export const openSheet = (sheet: SheetRequest): void => useSheet.setState({ sheet });

export const closeSheet = (): void => useSheet.setState({ sheet: undefined });

/** True while a sheet is drawn. It then shows the notices, in place of the screen under it. */
export const useSheetShowing = create<boolean>(() => false);

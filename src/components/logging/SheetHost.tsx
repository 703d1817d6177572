import type { ReactElement } from 'react';
import type { SheetRequest } from '@/stores/sheets';
import { DoseSheet } from './DoseSheet';
import { HeadacheSheet } from './HeadacheSheet';
import { WarningSignSheet } from './WarningSignSheet';

export function SheetHost({ sheet }: { sheet: SheetRequest }): ReactElement {
  if (sheet.name === 'headache') return <HeadacheSheet id={sheet.id} />;
  if (sheet.name === 'dose') return <DoseSheet date={sheet.date} dose={sheet.dose} />;
  return <WarningSignSheet date={sheet.date} sign={sheet.sign} />;
}

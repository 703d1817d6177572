import { create } from 'zustand';
import { timestampAt } from '@/domain/timestamps';
import { billing, type Receipt } from '@/services/billing';
import { changeSettings, currentSettings } from './settings';

export const useEntitlement = create<{ receipt?: Receipt }>(() => ({}));

/** Checks the receipt, and keeps what it says in the settings. If it cannot be read, the last known entitlement stands. */
export async function checkEntitlement(): Promise<void> {
  let receipt: Receipt | undefined;
  try {
    receipt = await billing.entitlement();
  } catch {
    return;
  }
  useEntitlement.setState({ receipt });
  const entitlement = receipt ? 'pro' : 'free';
  const proUntil = receipt?.endsAt === undefined ? undefined : timestampAt(receipt.endsAt, 'UTC');
  const known = currentSettings();
  if (known.entitlement !== entitlement || known.proUntil !== proUntil)
    await changeSettings({ entitlement, proUntil });
}

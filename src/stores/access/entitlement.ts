import { create } from 'zustand';
import { proEnd } from '@/domain/access/access';
import { instantOf, timestampAt } from '@/domain/time/timestamps';
import { billing, type ProductId, type Receipt } from '@/services/access/billing';
import { logFailure, logged } from '@/services/failureLog';
import { now } from '@/stores/clock';
import { changeSettings, currentSettings } from '@/stores/diary/settings';

export const useEntitlement = create<{ receipt?: Receipt }>(() => ({}));

export type StoreOutcome = 'unlocked' | 'cancelled' | 'refused' | 'unreadable' | 'nothingToRestore';

/** Keeps what a receipt says in the settings. If it cannot be read, the last known entitlement stands. */
async function takeReceipt(read: () => Promise<Receipt | undefined>): Promise<boolean> {
  let receipt: Receipt | undefined;
  try {
    receipt = await read();
  } catch (error) {
    logFailure('reading the receipt', error);
    return false;
  }
  useEntitlement.setState({ receipt });
  const entitlement = receipt ? 'pro' : 'free';
  const proUntil = receipt?.endsAt === undefined ? undefined : timestampAt(receipt.endsAt, 'UTC');
  const known = currentSettings();
  if (known.entitlement !== entitlement || known.proUntil !== proUntil)
    await changeSettings({ entitlement, proUntil });
  return true;
}

export async function checkEntitlement(): Promise<void> {
  await takeReceipt(() => billing.entitlement());
}

export async function buy(id: ProductId): Promise<StoreOutcome> {
  const answer = (await billing.purchase(id).catch(logged('buying Pro'))) ?? 'refused';
  if (answer !== 'purchased') return answer;
  return (await takeReceipt(() => billing.entitlement())) ? 'unlocked' : 'unreadable';
}

export async function restorePurchases(): Promise<StoreOutcome> {
  if (!(await takeReceipt(() => billing.restore()))) return 'unreadable';
  return instantOf(now()) < proEnd(currentSettings()) ? 'unlocked' : 'nothingToRestore';
}

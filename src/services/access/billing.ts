import * as v from 'valibot';
import { DAY_MS } from '@/domain/time/dates';
import { readSecret, writeSecret } from '@/services/device/secrets';
import { logged } from '@/services/failureLog';
import { NO_CHARGE } from '@/wording/labels';

/** From the shortest term to the longest. */
export const PRODUCT_IDS = ['monthly', 'yearly', 'oneTime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** As the store words it. */
  price: string;
  trialDays?: number;
}

const RECEIPT = v.object({
  product: v.picklist(PRODUCT_IDS),
  /** Milliseconds since 1970. A one-time purchase has no end. */
  endsAt: v.optional(v.number()),
  trialEndsAt: v.optional(v.number()),
});

export type Receipt = v.InferOutput<typeof RECEIPT>;

export interface Billing {
  products(): Promise<Product[]>;
  /** Rejects when the store refuses. */
  purchase(id: ProductId): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Receipt | undefined>;
  /** The latest receipt, lapsed or not. Rejects when it cannot be read. */
  entitlement(): Promise<Receipt | undefined>;
}

const MONTHLY_TRIAL_DAYS = 7;
const TERM_DAYS: Partial<Record<ProductId, number>> = { monthly: 30, yearly: 365 };

async function readReceipt(): Promise<Receipt | undefined> {
  const text = await readSecret('receipt');
  return text === null ? undefined : v.parse(RECEIPT, JSON.parse(text));
}

/** Takes no money, and does not renew: it keeps a receipt on the device. */
export const billing: Billing = {
  products: async () => [
    {
      id: 'monthly',
      price: NO_CHARGE,
      trialDays: (await readReceipt().catch(logged('reading the receipt'))) ? undefined : MONTHLY_TRIAL_DAYS,
    },
    { id: 'yearly', price: NO_CHARGE },
    { id: 'oneTime', price: NO_CHARGE },
  ],
  async purchase(id) {
    const trialDays = (await billing.products()).find((product) => product.id === id)?.trialDays ?? 0;
    const termDays = TERM_DAYS[id];
    const receipt: Receipt = {
      product: id,
      endsAt: termDays && Date.now() + (trialDays + termDays) * DAY_MS,
      trialEndsAt: trialDays ? Date.now() + trialDays * DAY_MS : undefined,
    };
    await writeSecret('receipt', JSON.stringify(receipt));
    return 'purchased';
  },
  restore: readReceipt,
  entitlement: readReceipt,
};

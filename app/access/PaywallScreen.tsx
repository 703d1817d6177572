import { useEffect, useState, type ReactElement } from 'react';
import { ProFeatures } from '@/components/access/ProFeatures';
import { usePlan } from '@/components/access/usePlan';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { Section, SettingsRow } from '@/components/common/SettingsRow';
import { useStack } from '@/hooks/useScreen';
import { billing, type Product, type ProductId } from '@/services/access/billing';
import { logFailure } from '@/services/failureLog';
import { buy, restorePurchases, type StoreOutcome } from '@/stores/access/entitlement';
import { showToast } from '@/stores/toast';
import { countFeature } from '@/stores/usage';

const PRODUCTS = {
  monthly: { title: 'Monthly', term: 'A month at a time', icon: 'today-outline' },
  yearly: { title: 'Yearly', term: 'A year at a time', icon: 'calendar-number-outline' },
  oneTime: { title: 'One-time', term: 'No end date', icon: 'infinite-outline' },
} as const;

const SETBACKS = {
  cancelled: { tone: 'plain', text: 'The purchase was cancelled. Nothing has changed.' },
  refused: { tone: 'error', text: 'The purchase did not go through. Nothing has changed.' },
  unreadable: { tone: 'error', text: 'Your receipt could not be read. Try Restore purchases in a moment.' },
  nothingToRestore: { tone: 'plain', text: 'No active purchase was found.' },
  noProducts: { tone: 'error', text: 'The prices could not be loaded. Come back in a moment.' },
} as const;

const termsOf = ({ id, price, trialDays }: Product): string =>
  `${trialDays ? `${trialDays}-day trial, then monthly` : PRODUCTS[id].term} · ${price}`;

export function PaywallScreen(): ReactElement {
  const navigation = useStack();
  const { isPro, summary, offered } = usePlan();
  const [products, setProducts] = useState<Product[]>([]);
  const [busy, setBusy] = useState(false);
  const [setback, setSetback] = useState<keyof typeof SETBACKS>();
  useEffect(
    () =>
      void billing.products().then(setProducts, (error: unknown) => {
        logFailure('loading the prices', error);
        setSetback('noProducts');
      }),
    [],
  );

  async function ask(request: () => Promise<StoreOutcome>): Promise<void> {
    setBusy(true);
    setSetback(undefined);
    const outcome = await request();
    setBusy(false);
    if (outcome !== 'unlocked') return setSetback(outcome);
    showToast('Pro is unlocked');
    if (navigation.isFocused()) navigation.goBack();
  }

  async function purchase(id: ProductId): Promise<StoreOutcome> {
    const outcome = await buy(id);
    if (outcome === 'unlocked') countFeature('purchase');
    return outcome;
  }

  const choices = products.filter(({ id }) => offered.includes(id));
  return (
    <Screen title="Pro" footer={setback && <Note {...SETBACKS[setback]} />}>
      <Note icon={isPro ? 'checkmark-circle-outline' : 'time-outline'} text={summary} />
      <ProFeatures />
      {choices.length > 0 && (
        <Section title={isPro ? 'Change your plan' : 'Each unlocks everything'}>
          {choices.map((product) => (
            <SettingsRow
              key={product.id}
              icon={PRODUCTS[product.id].icon}
              title={PRODUCTS[product.id].title}
              subtitle={termsOf(product)}
              disabled={busy}
              onPress={() => void ask(() => purchase(product.id))}
            />
          ))}
        </Section>
      )}
      <AppText variant="small" muted center>
        This version takes no money, and nothing renews by itself.
      </AppText>
      <Button
        look="quiet"
        label="Restore purchases"
        disabled={busy}
        onPress={() => void ask(restorePurchases)}
      />
    </Screen>
  );
}

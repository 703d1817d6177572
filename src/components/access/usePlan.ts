import { proEnd, trialEnd } from '@/domain/access/access';
import { dateOf, instantOf, timestampAt } from '@/domain/time/timestamps';
import { PRODUCT_IDS, type ProductId } from '@/services/access/billing';
import { useEntitlement } from '@/stores/access/entitlement';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/diary/settings';
import { useLocale } from '@/stores/locale';
import { formatDate, formatTime } from '@/wording/formats';

interface Plan {
  isPro: boolean;
  /** What the user has, and until when. */
  summary: string;
  /** What can be bought without shortening what the user has. */
  offered: readonly ProductId[];
}

export function usePlan(): Plan {
  const { now, zone } = useClock();
  const { conventions } = useLocale();
  const settings = useSettings((state) => state.settings);
  const receipt = useEntitlement((state) => state.receipt);
  const isAhead = (instant: number): boolean => instant > instantOf(now);
  const written = (instant: number): string => {
    const at = timestampAt(instant, zone);
    return `${formatDate(dateOf(at), conventions, { year: true })}, ${formatTime(at, conventions)}`;
  };
  const [proEnds, trialEnds] = [proEnd(settings), trialEnd(settings)];
  const isPro = isAhead(proEnds);

  function summary(): string {
    if (proEnds === Infinity) return 'You have Pro, with no end date.';
    if (isPro && receipt?.trialEndsAt && isAhead(receipt.trialEndsAt))
      return `You have Pro. Its free trial ends ${written(receipt.trialEndsAt)}.`;
    if (isPro) return `You have Pro until ${written(proEnds)}.`;
    if (isAhead(trialEnds)) return `Your trial of full history and alerts ends ${written(trialEnds)}.`;
    if (proEnds) return `Pro ended ${written(proEnds)}. All your records are kept.`;
    return trialEnds
      ? `Your trial ended ${written(trialEnds)}. All your records are kept.`
      : 'You have the free version.';
  }

  const longerTerms = receipt ? PRODUCT_IDS.slice(PRODUCT_IDS.indexOf(receipt.product) + 1) : [];
  return { isPro, summary: summary(), offered: isPro ? longerTerms : PRODUCT_IDS };
}

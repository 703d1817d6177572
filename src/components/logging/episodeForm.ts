import type { Edit } from '@/domain/records/edits';
import type { Dose, Episode } from '@/domain/records/records';

/** A stored episode with its doses, and the way to change them. */
export interface EpisodeForm {
  episode: Episode;
  doses: readonly Dose[];
  apply: (...edits: Edit[]) => void;
}

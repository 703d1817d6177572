import type { Edit } from '@/domain/records/edits';
import type { Dose, Episode } from '@/domain/records/records';

/** An episode with its doses, as stored or as drafted, and the way to change them. */
export interface EpisodeForm {
  episode: Episode;
  doses: readonly Dose[];
  /** Not in the diary yet. */
  isNew?: boolean;
  apply: (...edits: Edit[]) => void;
}

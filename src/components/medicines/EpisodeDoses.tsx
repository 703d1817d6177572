import type { ReactElement } from 'react';
import type { EpisodeForm } from '@/components/logging/episodeForm';
import { accents } from '@/constants/colors';
import { doseFor } from '@/domain/medicines/doses';
import { put } from '@/domain/records/edits';
import { newId } from '@/services/device/ids';
import { now } from '@/stores/clock';
import { ListedDose } from './DoseFields';
import { MedicineChips } from './MedicineChips';

/** The doses stand under the chips, so that adding one moves no chip. */
export function EpisodeDoses({
  form: { episode, doses, apply },
  inFull,
}: {
  form: EpisodeForm;
  inFull?: boolean;
}): ReactElement {
  return (
    <>
      <MedicineChips
        accent={accents[episode.kind]}
        onPick={(medicine) => apply(put('doses', doseFor(newId(), medicine, episode, now())))}
      />
      {doses.map((dose) => (
        <ListedDose key={dose.id} dose={dose} apply={apply} inFull={inFull} />
      ))}
    </>
  );
}

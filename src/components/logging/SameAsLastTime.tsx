import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/common/Chip';
import { accents } from '@/constants/colors';
import { space } from '@/constants/layout';
import { isEpisodeUnlocked } from '@/domain/access/access';
import { detailsOf, hasDetails, holdsDetails, lastWithDetails, withDetails } from '@/domain/logging/details';
import type { Episode } from '@/domain/records/records';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useAllRecords, useRecentRecords } from '@/hooks/useRecords';
import { hapticTick } from '@/services/device/haptics';
import { detailsWords } from '@/wording/logging';

interface Props {
  episode: Episode;
  onChange: (fields: Partial<Episode>) => void;
}

function Offer({ episode, last, onChange }: Props & { last: Episode }): ReactElement {
  const [before, setBefore] = useState<Episode>();
  const details = detailsOf(last);
  const copied = before !== undefined && holdsDetails(episode, details);
  return (
    <Chip
      boxed
      label="Same as last time"
      note={detailsWords(details)}
      accent={accents[episode.kind]}
      selected={copied}
      style={{ flexGrow: 0, paddingHorizontal: space.md, paddingVertical: space.sm }}
      onPress={() => {
        hapticTick();
        setBefore(copied ? undefined : episode);
        onChange(detailsOf(copied ? before : withDetails(episode, details)));
      }}
    />
  );
}

function FromOlderMonths(props: Props): ReactElement | null {
  const { records, loading } = useAllRecords();
  const last = loading ? undefined : lastWithDetails(props.episode, records.episodes);
  return last ? <Offer {...props} last={last} /> : null;
}

/** Offered for an episode that had no details when its form opened. A second tap takes the copy back. */
export function SameAsLastTime(props: Props): ReactElement | null {
  const [wasBare] = useState(!hasDetails(props.episode));
  const firstOpen = useFirstOpenDate();
  const { episodes } = useRecentRecords().records;
  if (!wasBare) return null;
  const last = lastWithDetails(
    props.episode,
    episodes.filter((other) => isEpisodeUnlocked(other, firstOpen)),
  );
  if (last) return <Offer {...props} last={last} />;
  // While any date is locked, all the older months are.
  return firstOpen ? null : <FromOlderMonths {...props} />;
}

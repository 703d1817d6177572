import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { placeSettings, type Coordinates } from '@/domain/weather/place';
import { findRoughLocation, type LocationFailure } from '@/services/weather/location';
import { changeSettings } from '@/stores/diary/settings';
import { CityPanel } from './CityPanel';
import { CitySearch } from './CitySearch';

const FAILURE_WORDS: Record<LocationFailure, string> = {
  denied: 'Location is not allowed. Enter a city instead.',
  failed: 'Your location could not be found. Enter a city instead.',
};

export function PlaceChooser({ onChosen }: { onChosen: () => void }): ReactElement {
  const [way, setWay] = useState<'undecided' | 'locating' | 'city'>('undecided');
  const [failure, setFailure] = useState<LocationFailure>();
  // A fix that arrives after the user has skipped, or turned to a city, is no longer wanted.
  const awaitingFix = useRef(false);
  useEffect(() => () => void (awaitingFix.current = false), []);

  function choose(coordinates: Coordinates, name?: string): void {
    void changeSettings(placeSettings(coordinates, name));
    setWay('undecided');
    onChosen();
  }

  function enterCity(after?: LocationFailure): void {
    awaitingFix.current = false;
    setFailure(after);
    setWay('city');
  }

  async function locate(): Promise<void> {
    awaitingFix.current = true;
    setWay('locating');
    const found = await findRoughLocation();
    if (!awaitingFix.current) return;
    if (typeof found === 'string') enterCity(found);
    else choose(found);
  }

  return (
    <Column gap="sm">
      <Button
        look="outline"
        icon="locate-outline"
        label={way === 'locating' ? 'Finding your location…' : 'Use my location'}
        disabled={way === 'locating'}
        onPress={() => void locate()}
      />
      <Button look="outline" icon="search-outline" label="Enter a city" onPress={() => enterCity()} />
      {way === 'city' && (
        <CityPanel onClose={() => setWay('undecided')}>
          {failure && <Note tone="amber" text={FAILURE_WORDS[failure]} />}
          <CitySearch onPick={choose} />
        </CityPanel>
      )}
    </Column>
  );
}

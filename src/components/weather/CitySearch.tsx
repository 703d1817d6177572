import { useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { SettingsRow } from '@/components/common/SettingsRow';
import { TextField } from '@/components/common/TextField';
import { loadCities } from '@/data/bundled/cityList';
import { placeNameOf, searchCities, type City } from '@/domain/weather/cities';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { logged } from '@/services/failureLog';
import { CITIES_CREDIT, formatCoordinates } from '@/wording/weather';

function Status({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <AppText variant="small" muted role="status">
      {text}
    </AppText>
  );
}

export function CitySearch({ onPick }: { onPick: (city: City, name: string) => void }): ReactElement {
  const [cities, setCities] = useState<City[] | 'failed'>();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const load = useCallback(
    () =>
      void loadCities()
        .catch(logged('loading the cities'))
        .then((list) => setCities(list ?? 'failed')),
    [],
  );
  useEffect(load, [load]);
  const found = useMemo(() => (Array.isArray(cities) ? searchCities(cities, query) : []), [cities, query]);

  const pick = (city: City): void => onPick(city, placeNameOf(city, Array.isArray(cities) ? cities : []));

  /** Towns of one name in one country differ only by where they are. */
  const whereIs = (city: City): string =>
    found.some((other) => other !== city && other.name === city.name && other.area === city.area)
      ? `${city.area}, ${formatCoordinates(city)}`
      : city.area;

  return (
    <Column gap="sm">
      <TextField
        label="City"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => found[0] && pick(found[0])}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
      />
      {cities === 'failed' && (
        <Note tone="error" text="The list of cities could not be loaded. Check the connection.">
          <Button look="outline" label="Retry" onPress={load} />
        </Note>
      )}
      {query !== '' && found.length === 0 && cities !== 'failed' && (
        <Status
          text={cities ? 'No city of that name. Try the nearest larger town.' : 'Loading the list of cities…'}
        />
      )}
      {found.map((city, index) => (
        <SettingsRow
          key={index}
          icon="location-outline"
          title={city.name}
          subtitle={whereIs(city)}
          aria-label={`${city.name}, ${whereIs(city)}`}
          accessibilityHint={undefined}
          onPress={() => pick(city)}
        />
      ))}
      <AppText variant="caption" muted>
        {CITIES_CREDIT}
      </AppText>
    </Column>
  );
}

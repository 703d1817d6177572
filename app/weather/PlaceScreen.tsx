import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { PlaceChooser } from '@/components/weather/PlaceChooser';
import { usePlaceLabel } from '@/components/weather/useForecast';
import { useStack } from '@/hooks/useScreen';
import { changeSettings } from '@/stores/diary/settings';

const NO_PLACE = { locationLat: undefined, locationLon: undefined, placeName: undefined };

export function PlaceScreen(): ReactElement {
  const stack = useStack();
  const place = usePlaceLabel();
  return (
    <Screen title="Place">
      <AppText variant="cardTitle">{place ?? 'No place chosen'}</AppText>
      <PlaceChooser onChosen={() => stack.goBack()} />
      <Note text="The place is rounded to about 10 km and sent only to fetch the forecast. It stays the same when you travel." />
      {place && <Button look="quiet" label="Remove place" onPress={() => void changeSettings(NO_PLACE)} />}
    </Screen>
  );
}

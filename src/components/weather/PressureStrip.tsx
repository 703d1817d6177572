import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { NEAR_HOURS, hoursFrom, type PressureTrend } from '@/domain/weather/forecast';
import { useStack } from '@/hooks/useScreen';
import { hasBackend } from '@/services/backend';
import { stripWords, type StripWords } from '@/wording/pressureStrip';
import { PRESSURE_UNAVAILABLE } from '@/wording/weather';
import { Sparkline } from './Sparkline';
import { useForecast } from './useForecast';
import { useLocal } from './useLocal';

const OUTLOOK_ICONS: Record<PressureTrend | 'drop', IconName> = {
  drop: 'trending-down',
  rising: 'arrow-up',
  steady: 'arrow-forward',
  falling: 'arrow-down',
};

/** The strip's height is fixed, so that the log button never moves. Pressure has the same at full size. */
const LINE = { maxScale: 1.2, numberOfLines: 1 };

const plain = (title: string, detail: string): StripWords => ({
  title,
  detail,
  spoken: `${title}. ${detail}`,
});

export function PressureStrip(): ReactElement {
  const navigation = useStack();
  const local = useLocal();
  const { now, place, forecast, age, old, loading, failure } = useForecast();

  function words(): StripWords {
    if (!hasBackend) return plain(PRESSURE_UNAVAILABLE, 'No forecast server is set up');
    if (!place) return plain(PRESSURE_UNAVAILABLE, 'Choose a place to see it');
    if (forecast) return stripWords({ forecast, place, now, age: old ? age : undefined }, local);
    if (loading) return plain('Getting the forecast', place);
    return plain(PRESSURE_UNAVAILABLE, failure === 'outside' ? 'Outside the forecast’s area' : place);
  }
  const { title, outlook, detail, spoken } = words();
  const ink = outlook?.kind === 'drop' ? colors.amber : colors.goldText;

  return (
    <Tap
      label={spoken}
      onPress={() => navigation.navigate('Tabs', { screen: 'Pressure' })}
      style={styles.strip}
    >
      {!forecast && <Icon name="speedometer-outline" color={colors.secondary} size="large" />}
      <Column gap="none" fill>
        <Row gap="xs">
          <AppText variant="cardTitle" digits={Boolean(forecast)} {...LINE}>
            {title}
          </AppText>
          {forecast && outlook && (
            <>
              <Icon name={OUTLOOK_ICONS[outlook.kind]} color={ink} size="small" />
              <AppText variant="small" color={ink} {...LINE} style={styles.trend}>
                {outlook.text}
              </AppText>
              <Sparkline hours={hoursFrom(forecast.points, now, NEAR_HOURS)} height={space.xl + space.xs} />
            </>
          )}
        </Row>
        <AppText variant="caption" muted {...LINE}>
          {detail}
        </AppText>
      </Column>
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: size.pressureStrip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  trend: { marginRight: space.sm },
});

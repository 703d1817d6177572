import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { hoursFrom, trendOf, type PressureTrend } from '@/domain/weather/forecast';
import { useStack } from '@/hooks/useScreen';
import { PRESSURE_UNAVAILABLE, SAMPLE_FORECAST, formatHpa, PRESSURE_TREND_WORDS } from '@/wording/weather';
import { Sparkline } from './Sparkline';
import { useForecast } from './useForecast';

const TREND_ICONS: Record<PressureTrend, IconName> = {
  rising: 'arrow-up',
  steady: 'arrow-forward',
  falling: 'arrow-down',
};

/** The strip's height is fixed, so that the log button never moves. Pressure has the same at full size. */
const LINE = { maxScale: 1.2, numberOfLines: 1 };

export function PressureStrip(): ReactElement {
  const navigation = useStack();
  const { now, place, forecast, age, old, loading } = useForecast();
  const hours = forecast ? hoursFrom(forecast.points, now, 24) : [];
  const [current] = hours;
  const trend = trendOf(hours);

  function words(): [title: string, detail: string] {
    if (!place) return [PRESSURE_UNAVAILABLE, 'Choose a place to see it'];
    if (!current) return loading ? ['Getting the forecast', place] : [PRESSURE_UNAVAILABLE, place];
    const source = forecast?.sample ? SAMPLE_FORECAST : undefined;
    return [
      formatHpa(current.pressureHpa),
      old ? `${source ?? 'Forecast'} · ${age}` : `${source ?? place} · next 24 h`,
    ];
  }
  const [title, detail] = words();

  return (
    <Tap
      label={
        current
          ? `Air pressure ${title}, ${PRESSURE_TREND_WORDS[trend].inSentence}. ${detail}`
          : `${title}. ${detail}`
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Pressure' })}
      style={styles.strip}
    >
      {!current && <Icon name="speedometer-outline" color={colors.secondary} size="large" />}
      <Column gap="none" fill>
        <Row gap="xs">
          <AppText variant="cardTitle" digits={Boolean(current)} {...LINE}>
            {title}
          </AppText>
          {current && (
            <>
              <Icon name={TREND_ICONS[trend]} size="small" />
              <AppText variant="small" color={colors.goldText} {...LINE} style={styles.trend}>
                {PRESSURE_TREND_WORDS[trend].label}
              </AppText>
              <Sparkline hours={hours} height={space.xl + space.xs} />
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

import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { WebLink } from '@/components/common/WebLink';
import { FailureLogCard } from '@/components/recovery/FailureLogCard';
import { TIP_SOURCES } from '@/data/bundled/dailyTip';
import { APP_VERSION } from '@/services/device/appVersion';
import { DISCLAIMER, NO_ACCOUNT } from '@/wording/labels';

const CREDITS = {
  Tips: `Restated from pages by ${TIP_SOURCES.join(', ')}. They have not reviewed this app.`,
  'Medication thresholds':
    'The International Classification of Headache Disorders, 3rd edition (ICHD-3), section 8.2.',
  'Medicine names':
    'The names that are offered, and their types, are model-compiled and not reviewed by a pharmacist.',
  'Weather data':
    'NOAA GFS (public domain) or ECMWF open data (CC BY 4.0), interpolated. Pressure names the one in use, or says that it is a sample.',
  Cities: 'A selection from GeoNames (geonames.org), CC BY 4.0.',
  Typeface: 'Inter, by the Inter Project Authors, SIL Open Font License 1.1.',
  Icons: 'Ionicons, by Ionic, MIT License.',
};

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <Card title="Vertigo Headache Diary" aside={`Version ${APP_VERSION}`}>
        <AppText>{DISCLAIMER}</AppText>
      </Card>
      <Card title="Privacy">
        <AppText>{NO_ACCOUNT}</AppText>
        <AppText variant="small" muted>
          There are no ads and no third-party analytics. For the forecast, the app sends its own server your
          place, rounded to about 10 km. It sends usage data only if you agree.
        </AppText>
      </Card>
      <FailureLogCard />
      <Card title="Credits">
        {Object.entries(CREDITS).map(([subject, credit]) => (
          <Column key={subject} gap="none">
            <AppText variant="label">{subject}</AppText>
            <AppText variant="small" muted>
              {credit}
            </AppText>
          </Column>
        ))}
        <WebLink label="The CC BY 4.0 licence" url="https://creativecommons.org/licenses/by/4.0/" />
      </Card>
    </Screen>
  );
}

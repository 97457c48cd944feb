import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, AppText, Heading, HeroPanel, Panel, Points, Rise } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';

const STEPS = [
  ['account', Landmark],
  ['bills', CalendarClock],
  ['figure', Sparkles],
];

/** The tab before there is an account. */
export function FirstSteps() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <>
      <Rise>
        <HeroPanel>
          <Heading variant="display" tone="onPrimary">
            {t('spending.welcome.title')}
          </Heading>
          <AppText tone="onPrimary">{t('spending.welcome.message')}</AppText>
          <ActionButton
            variant="outline"
            label={t('spending.accounts.first')}
            onPress={() => screens.open('AccountEditor')}
            style={styles.action}
          />
        </HeroPanel>
      </Rise>
      <Panel>
        <Points
          points={STEPS.map(([step, icon]) => ({
            icon,
            title: t(`spending.welcome.steps.${step}.title`),
            message: t(`spending.welcome.steps.${step}.detail`),
          }))}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ action: { marginTop: 8 } });

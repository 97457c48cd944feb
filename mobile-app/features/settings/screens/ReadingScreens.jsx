import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Code from 'lucide-react-native/icons/code';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';

import { HeroMessage, Page, PageScroll, Panel, Points } from '../../../components/index.js';

const WAYS_OUT = {
  exports: Share,
  sync: RefreshCw,
  weather: CloudSun,
  maps: MapIcon,
  purchase: ShoppingBag,
  recognition: ScanText,
  system: Bell,
};
const CREDITS = { font: Type, outlines: MapIcon, holidays: CalendarDays, software: Code };

export const WhatLeavesScreen = () => (
  <ReadingPage keyOf={(key) => `settings.privacy.${key}`} heroIcon={ShieldCheck} icons={WAYS_OUT} />
);

export const CreditsScreen = () => (
  <ReadingPage keyOf={(key) => `settings.credits.${key}`} heroIcon={Heart} icons={CREDITS} />
);

function ReadingPage({ keyOf, heroIcon, icons }) {
  const { t } = useTranslation();
  const points = Object.entries(icons).map(([name, icon]) => ({
    icon,
    title: t(keyOf(`${name}.title`)),
    message: t(keyOf(`${name}.message`)),
  }));
  return (
    <Page title={t(keyOf('title'))}>
      <PageScroll tabIndex={0}>
        <HeroMessage icon={heroIcon} title={t(keyOf('heading'))} message={t(keyOf('opening'))} />
        <Panel>
          <Points points={points} />
        </Panel>
      </PageScroll>
    </Page>
  );
}

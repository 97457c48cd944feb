import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BlankSlate,
  ListRow,
  Notice,
  Page,
  PageScroll,
  Panel,
  Points,
  RowGroup,
  SwitchRow,
} from '../../../components/index.js';
import { useAction, useAppState, useDevice, useDialogs, useScreens, useSetting } from '../../../hooks/index.js';
import { detectionSetting, sourceAppsSetting } from '../model/index.js';

const PROMISES = [
  ['chosen', ListChecks],
  ['review', Inbox],
  ['forgotten', ShieldCheck],
];

export function DetectionScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const unsupported = (
    <BlankSlate
      icon={BellOff}
      title={t('spending.detection.androidOnly')}
      message={t('spending.detection.androidOnlyDetail')}
      action={{ label: t('spending.transactions.first'), onPress: () => screens.open('TransactionEditor') }}
    />
  );
  return (
    <Page title={t('spending.detection.title')}>
      <PageScroll>{useDevice().bankNotifications.isSupported() ? <Controls /> : unsupported}</PageScroll>
    </Page>
  );
}

function Controls() {
  const { t } = useTranslation();
  const screens = useScreens();
  const [isOn, setIsOn] = useSetting(detectionSetting);
  const [apps] = useSetting(sourceAppsSetting);
  const access = useNotificationAccess();
  const chooseApps = () => screens.open('SourceApps');

  async function turnOn() {
    if (!(await access.ensure()) || !(await setIsOn(true)).ok) return;
    if (apps.length === 0) chooseApps();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={BellRing}
          label={t('spending.detection.switch')}
          value={isOn}
          onChange={(wanted) => (wanted ? turnOn() : setIsOn(false))}
        />
        {isOn && (
          <ListRow
            icon={Smartphone}
            title={t('spending.detection.apps')}
            detail={apps.map(({ name }) => name).join(', ') || t('spending.detection.noApps')}
            onPress={chooseApps}
          />
        )}
        {isOn && <ListRow icon={Inbox} title={t('spending.review.title')} onPress={() => screens.open('Review')} />}
      </RowGroup>
      {access.isMissing && (isOn || access.wasAsked) && (
        <Notice
          tone="warning"
          message={t('spending.detection.noAccess')}
          actions={[{ label: t('common.openSystemSettings'), onPress: turnOn }]}
        />
      )}
      <Panel>
        <Points
          points={PROMISES.map(([key, icon]) => ({
            icon,
            title: t(`spending.detection.promises.${key}.title`),
            message: t(`spending.detection.promises.${key}.detail`),
          }))}
        />
      </Panel>
    </>
  );
}

/** `ensure()` explains, sends the person to Android's settings, and gives true if they come back having allowed it. */
function useNotificationAccess() {
  const { t } = useTranslation();
  const act = useAction();
  const { confirm } = useDialogs();
  const { bankNotifications } = useDevice();
  const [wasAsked, setWasAsked] = useState(false);
  const { data: hasAccess, refetch } = useQuery({
    queryKey: ['spending', 'access'],
    queryFn: () => bankNotifications.hasAccess(),
    gcTime: 0,
  });
  useAppState((state) => state === 'active' && refetch());

  async function ensure() {
    if ((await refetch()).data) return true;
    const question = {
      title: t('spending.detection.askTitle'),
      message: t('spending.detection.askMessage'),
      confirmLabel: t('spending.detection.askConfirm'),
    };
    if (!(await confirm(question))) return false;
    await act(() => bankNotifications.openAccessSettings());
    const { data } = await refetch();
    setWasAsked(true);
    return data;
  }
  return { ensure, wasAsked, isMissing: hasAccess === false };
}

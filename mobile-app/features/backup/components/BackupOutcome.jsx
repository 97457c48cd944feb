import { useTranslation } from 'react-i18next';

import { ActionButton, HeroMessage, Page, PageScroll, Rise } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { BackupContents } from './BackupContents.jsx';

/** A page about one backup: a `hero`, any notices, what it holds, and an `action` that is Done unless given. */
export function BackupOutcome({ title, hero, counts, action, children }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Page title={title} footer={<ActionButton {...(action ?? { label: t('common.done'), onPress: screens.close })} />}>
      <PageScroll>
        <HeroMessage {...hero} />
        {children}
        <Rise order={1}>
          <BackupContents counts={counts} />
        </Rise>
      </PageScroll>
    </Page>
  );
}

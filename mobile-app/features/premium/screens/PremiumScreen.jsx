import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Gem from 'lucide-react-native/icons/gem';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, HeroMessage, Notice, Page, PageScroll } from '../../../components/index.js';
import { useDevice, useJob, useScreens, useSetting, useVault } from '../../../hooks/index.js';
import { premiumSetting } from '../../../services/premium/index.js';
import { PerkList } from '../components/PerkList.jsx';
import { noteStoreAnswer, purchaseNoteSetting } from '../services/index.js';

const TROUBLES = ['offline', 'failed', 'refunded'];

export function PremiumScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const [isPremium] = useSetting(premiumSetting);
  const [note] = useSetting(purchaseNoteSetting);
  const [answer, setAnswer] = useState(null);
  const outcome = !isPremium && answer !== 'owned' && (answer ?? note);
  const scroll = useRef(null);

  function showAnswer(given) {
    setAnswer(given);
    scroll.current?.scrollTo({ y: 0 });
  }

  return (
    <Page
      title={t('premium.title')}
      footer={
        isPremium ? (
          <ActionButton label={t('premium.continue')} onPress={screens.close} />
        ) : (
          <Checkout onAnswer={showAnswer} />
        )
      }
    >
      <PageScroll ref={scroll} tabIndex={0}>
        {Boolean(outcome) && (
          <Notice tone={TROUBLES.includes(outcome) ? 'warning' : 'accent'} message={t(`premium.outcomes.${outcome}`)} />
        )}
        <HeroMessage
          icon={isPremium ? BadgeCheck : Gem}
          title={t(isPremium ? 'premium.ownedTitle' : 'premium.offerTitle')}
          message={t(isPremium ? 'premium.ownedMessage' : 'premium.offerMessage')}
        />
        <PerkList />
      </PageScroll>
    </Page>
  );
}

function Checkout({ onAnswer }) {
  const { t } = useTranslation();
  const { billing, haptics } = useDevice();
  const vault = useVault();
  const job = useJob();
  const { data: price } = useQuery({ queryKey: ['premium', 'price'], queryFn: () => billing.price(), staleTime: 0 });

  const askStore = (ask) =>
    job.run(async () => {
      const answer = await ask();
      await noteStoreAnswer(vault, answer);
      if (answer === 'owned') haptics.success();
      onAnswer(answer);
    });

  return (
    <>
      <ActionButton
        label={price ? t('premium.buyFor', { price }) : t('premium.buy')}
        busy={job.isRunning}
        onPress={() => askStore(billing.purchasePremium)}
      />
      <ActionButton
        variant="plain"
        compact
        label={t('premium.restore')}
        disabled={job.isRunning}
        onPress={() => askStore(billing.restore)}
      />
    </>
  );
}

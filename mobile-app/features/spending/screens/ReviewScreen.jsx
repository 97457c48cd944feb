import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, Loaded, Page, PageList } from '../../../components/index.js';
import { useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { ReviewCard } from '../components/detection/ReviewCard.jsx';
import { loadReview } from '../services/index.js';

export function ReviewScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const today = useToday();
  const query = useVaultQuery(['spending', 'review', today], (vault) => loadReview(vault, today));
  const blank = (
    <BlankSlate
      icon={Inbox}
      title={t('spending.review.none')}
      message={t('spending.review.why')}
      action={{ label: t('common.done'), onPress: screens.close }}
    />
  );
  return (
    <Page title={t('spending.review.title')} subtitle={t('spending.review.subtitle')}>
      <Loaded query={query} ghost={<Ghosts count={3} cardHeight={130} />}>
        {({ items, catalogue }) => (
          <PageList
            data={items}
            keyExtractor={({ detected }) => detected.id}
            renderItem={({ item }) => <ReviewCard key={item.detected.id} item={item} catalogue={catalogue} />}
            ListEmptyComponent={blank}
          />
        )}
      </Loaded>
    </Page>
  );
}

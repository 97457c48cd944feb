import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Heading, Panel } from '../../../components/index.js';
import { AiAllowance, AiReviewSheet } from '../../ai/index.js';
import { useSummaries } from '../hooks/useSummaries.js';

/** A card that writes a year's summary on request. */
export function YearSummary({ year }) {
  const { t } = useTranslation();
  const { ai, summarise } = useSummaries();
  const title = t('journalAi.year.title', { year });
  return (
    <Panel>
      <Heading>{title}</Heading>
      <AppText variant="small" tone="secondary">
        {t('journalAi.year.message')}
      </AppText>
      <ActionButton
        variant="soft"
        icon={Sparkles}
        label={t('journalAi.year.action')}
        disabled={!ai.isAvailable}
        onPress={() => summarise(title, `${year}-01-01`, `${year}-12-31`)}
      />
      <AiAllowance />
      <AiReviewSheet ai={ai} />
    </Panel>
  );
}

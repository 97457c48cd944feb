import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useAiStatus } from '../hooks/useAi.js';

export function AiSection() {
  const { t } = useTranslation();
  const { isAvailable, words } = useAiStatus();
  return (
    <RowGroup title={t('ai.settings.title')} note={t(isAvailable ? 'ai.settings.private' : 'ai.settings.needs')}>
      <ListRow icon={Sparkles} title={t('ai.settings.row')} detail={words} />
    </RowGroup>
  );
}

import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '../../../components/index.js';

export function NoTemplates({ onCreate }) {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon={LayoutTemplate}
      title={t('templates.empty.title')}
      message={t('templates.empty.message')}
      action={{ label: t('templates.empty.action'), onPress: onCreate }}
    />
  );
}

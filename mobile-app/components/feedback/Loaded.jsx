import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useHasPagePainted } from '../../context/FirstPaintProvider.jsx';
import { useErrorText } from '../../hooks/useErrorText.js';
import { Gone } from '../../utils/errors.js';
import { BlankSlate } from './BlankSlate.jsx';
import { Ghosts } from './Ghosts.jsx';

/** A query's three states: `ghost` while it loads, a retry if it fails, then `children(data)`. */
export function Loaded({ query, ghost = <Ghosts />, children }) {
  const hasPagePainted = useHasPagePainted();
  if (query.isError) return <Trouble error={query.error} onRetry={() => query.refetch()} />;
  return query.data === undefined || !hasPagePainted ? ghost : children(query.data);
}

export function Trouble({ error, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <BlankSlate
      icon={CircleAlert}
      title={t('common.errors.title')}
      message={errorText(error)}
      action={error instanceof Gone ? undefined : { label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

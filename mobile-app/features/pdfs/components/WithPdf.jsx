import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, LoadedPage } from '../../../components/index.js';
import { usePdf } from '../hooks/usePdfs.js';

/** A page that is loading or has failed, and then `children(pdf)`, which draws its own. */
export function WithPdf({ id, atOnce, children }) {
  const { t } = useTranslation();
  return (
    <LoadedPage
      title={t('pdfs.one')}
      query={usePdf(id, { atOnce })}
      ghost={<Ghosts count={1} cardHeight={480} />}
      missing={<BlankSlate icon={FileX} title={t('pdfs.gone.title')} message={t('pdfs.gone.message')} />}
    >
      {children}
    </LoadedPage>
  );
}

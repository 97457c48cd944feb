import { useTranslation } from 'react-i18next';

import { Ghosts, Loaded, Page } from '../../../components/index.js';
import { usePdf } from '../hooks/usePdfs.js';

/** A page that is loading or has failed, and then `children(pdf)`, which draws its own. */
export function WithPdf({ id, children }) {
  const { t } = useTranslation();
  const query = usePdf(id);
  if (query.isSuccess) return children(query.data);
  return (
    <Page title={t('pdfs.one')}>
      <Loaded query={query} ghost={<Ghosts count={1} cardHeight={480} />} />
    </Page>
  );
}

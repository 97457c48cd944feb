import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { CollectionPage } from '../components/CollectionPage.jsx';
import { SectionedList } from '../components/SectionedList.jsx';
import { useCatalogue } from '../hooks/useBooks.js';
import { useCategoryLook } from '../hooks/useCategoryLook.js';

export function CategoriesScreen() {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('spending.categories.title')}
      add={{
        screen: 'CategoryEditor',
        label: t('spending.categories.new'),
        firstLabel: t('spending.categories.first'),
      }}
      blank={{ icon: Shapes, title: t('spending.categories.empty'), message: t('spending.categories.why') }}
      query={useCatalogue()}
    >
      {(catalogue) => catalogue.categories.length > 0 && <AllCategories catalogue={catalogue} />}
    </CollectionPage>
  );
}

function AllCategories({ catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const lookOf = useCategoryLook(catalogue);
  const renderRow = ({ id, name }) => (
    <ListRow
      icon={lookOf(id).icon}
      color={lookOf(id).color}
      title={name}
      onPress={() => screens.open('CategoryEditor', { id })}
    />
  );
  const sections = [false, true].map((isIncome) => ({
    title: t(isIncome ? 'spending.kinds.income' : 'spending.categories.ofSpending'),
    rows: catalogue.categories.filter((category) => category.isIncome === isIncome),
    renderRow,
  }));
  return <SectionedList sections={sections} />;
}

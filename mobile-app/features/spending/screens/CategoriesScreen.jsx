import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { CollectionPage } from '../components/CollectionPage.jsx';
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
      {(catalogue) =>
        catalogue.categories.length > 0 && (
          <>
            <CategoryGroup title={t('spending.categories.ofSpending')} catalogue={catalogue} isIncome={false} />
            <CategoryGroup title={t('spending.kinds.income')} catalogue={catalogue} isIncome />
          </>
        )
      }
    </CollectionPage>
  );
}

function CategoryGroup({ title, catalogue, isIncome }) {
  const screens = useScreens();
  const lookOf = useCategoryLook(catalogue);
  const categories = catalogue.categories.filter((category) => category.isIncome === isIncome);
  if (categories.length === 0) return null;
  return (
    <RowGroup title={title}>
      {categories.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={lookOf(id).icon}
          color={lookOf(id).color}
          title={name}
          onPress={() => screens.open('CategoryEditor', { id })}
        />
      ))}
    </RowGroup>
  );
}

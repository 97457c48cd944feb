import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';

import { BlankSlate, IconButton, ListRow, Loaded, Page, PageScroll, RowGroup } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { useCatalogue } from '../hooks/useBooks.js';
import { useCategoryLook } from '../hooks/useCategoryLook.js';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const add = { label: t('spending.categories.new'), onPress: () => screens.open('CategoryEditor') };
  return (
    <Page title={t('spending.categories.title')} actions={<IconButton icon={Plus} {...add} />}>
      <Loaded query={useCatalogue()}>
        {(catalogue) => (
          <PageScroll>
            <CategoryGroup title={t('spending.categories.ofSpending')} catalogue={catalogue} isIncome={false} />
            <CategoryGroup title={t('spending.kinds.income')} catalogue={catalogue} isIncome />
            {catalogue.categories.length === 0 && (
              <BlankSlate
                icon={Shapes}
                title={t('spending.categories.empty')}
                message={t('spending.categories.why')}
                action={{ ...add, label: t('spending.categories.first') }}
              />
            )}
          </PageScroll>
        )}
      </Loaded>
    </Page>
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

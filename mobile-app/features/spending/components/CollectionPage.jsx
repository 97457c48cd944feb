import Plus from 'lucide-react-native/icons/plus';

import { BlankSlate, IconButton, Loaded, Page, PageScroll } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';

/**
 * The frame of accounts, bills, goals, debts and categories. `add` is `{ screen, label, firstLabel }`.
 * It shows the list that `children(data)` gives, or without one, a BlankSlate with the props in `blank`.
 */
export function CollectionPage({ title, add, blank, query, ghost, children }) {
  const screens = useScreens();
  const onPress = () => screens.open(add.screen);
  const slate = (
    <PageScroll>
      <BlankSlate {...blank} action={{ label: add.firstLabel, onPress }} />
    </PageScroll>
  );
  return (
    <Page title={title} actions={<IconButton icon={Plus} label={add.label} onPress={onPress} />}>
      <Loaded query={query} ghost={ghost}>
        {(data) => children(data) || slate}
      </Loaded>
    </Page>
  );
}

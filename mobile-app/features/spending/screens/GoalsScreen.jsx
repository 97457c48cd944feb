import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Ghosts, PageList } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { sumBy } from '../../../utils/collections.js';
import { FigureTiles } from '../components/Figure.jsx';
import { GoalCard } from '../components/goals/GoalCard.jsx';
import { CollectionPage } from '../components/CollectionPage.jsx';
import { useBooks } from '../hooks/useBooks.js';
import { useMoney } from '../hooks/useMoney.js';

export function GoalsScreen() {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('spending.goals.title')}
      add={{ screen: 'GoalEditor', label: t('spending.goals.new'), firstLabel: t('spending.goals.first') }}
      blank={{ icon: Target, title: t('spending.goals.none'), message: t('spending.goals.why') }}
      query={useBooks()}
      ghost={<Ghosts count={3} cardHeight={160} />}
    >
      {(books) => books.goals.length > 0 && <AllGoals {...books} />}
    </CollectionPage>
  );
}

function AllGoals({ goals, currency }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const money = useMoney(currency);
  const total = (field) => money.tidy(sumBy(goals, (goal) => (goal.currency === currency ? goal[field] : 0)));
  const figures = [
    { label: t('spending.goals.saved'), value: total('savedMinor') },
    { label: t('spending.goals.owed'), value: total('owedMinor') },
  ];
  const renderItem = ({ item: goal }) => (
    <View style={styles.goal}>
      <GoalCard goal={goal} onPress={() => screens.open('Goal', { id: goal.id })} />
    </View>
  );
  return (
    <PageList
      data={goals}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={<FigureTiles figures={figures} />}
    />
  );
}

const styles = StyleSheet.create({ goal: { paddingTop: 16 } });

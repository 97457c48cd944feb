import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, IconButton, Loaded, Page, PageScroll, Rise } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { sumBy } from '../../../utils/collections.js';
import { FigureTiles } from '../components/Figure.jsx';
import { GoalCard } from '../components/goals/GoalCard.jsx';
import { useBooks } from '../hooks/useBooks.js';
import { useMoney } from '../hooks/useMoney.js';

export function GoalsScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const add = () => screens.open('GoalEditor');
  const blank = (
    <BlankSlate
      icon={Target}
      title={t('spending.goals.none')}
      message={t('spending.goals.why')}
      action={{ label: t('spending.goals.first'), onPress: add }}
    />
  );
  return (
    <Page
      title={t('spending.goals.title')}
      actions={<IconButton icon={Plus} label={t('spending.goals.new')} onPress={add} />}
    >
      <Loaded query={useBooks()} ghost={<Ghosts count={3} cardHeight={160} />}>
        {({ goals, currency }) => (
          <PageScroll>{goals.length > 0 ? <AllGoals goals={goals} currency={currency} /> : blank}</PageScroll>
        )}
      </Loaded>
    </Page>
  );
}

function AllGoals({ goals, currency }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const money = useMoney(currency);
  const total = (field) => money.tidy(sumBy(goals, (goal) => (goal.currency === currency ? goal[field] : 0)));
  return (
    <>
      <FigureTiles
        figures={[
          { label: t('spending.goals.saved'), value: total('savedMinor') },
          { label: t('spending.goals.owed'), value: total('owedMinor') },
        ]}
      />
      {goals.map((goal, index) => (
        <Rise key={goal.id} order={index}>
          <GoalCard goal={goal} onPress={() => screens.open('Goal', { id: goal.id })} />
        </Rise>
      ))}
    </>
  );
}

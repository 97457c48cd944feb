import { createNavigatorFactory, StackActions, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { memo, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { motion } from '../../constants/motion.js';
import { Dormant } from '../basics/Dormant.jsx';
import { SlidingCard } from './SlidingCard.jsx';

/** The cards to draw: those on the stack, and the one that is still sliding off it. */
function useCards(routes, descriptors) {
  const top = descriptors[routes.at(-1).key];
  const [shown, setShown] = useState({ top, leaving: null, isSettled: true });
  if (shown.top.route.key !== top.route.key) {
    setShown({ top, leaving: descriptors[shown.top.route.key] ? null : shown.top, isSettled: false });
  }

  const topKey = top.route.key;
  useEffect(() => {
    const settle = () => setShown((last) => ({ ...last, leaving: null, isSettled: true }));
    const timer = setTimeout(settle, motion.openMs + motion.staggerMs);
    return () => clearTimeout(timer);
  }, [topKey]);
  // Before the new screen's own effects, one of which may focus a field.
  useLayoutEffect(() => Keyboard.dismiss(), [topKey]);

  return { ...shown, stacked: routes.map(({ key }) => descriptors[key]) };
}

// A screen that is leaving slides away as it last was, without rendering again.
const Scene = memo(
  function Scene({ card }) {
    return card.render();
  },
  (last, next) => next.leaving || last.card === next.card,
);

function CardStack(props) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const { stacked, leaving, isSettled } = useCards(state.routes, descriptors);
  const [isSwiping, setIsSwiping] = useState(false);
  const showsOneBeneath = isSwiping || (!isSettled && !leaving);
  const firstVisible = state.index - Number(showsOneBeneath);

  return (
    <NavigationContent>
      <View style={styles.stack}>
        {[...stacked, leaving].filter(Boolean).map((card, index) => (
          <Dormant
            key={card.route.key}
            asleep={index !== state.index}
            hidden={index < firstVisible}
            style={styles.layer}
          >
            {index === 0 ? (
              card.render()
            ) : (
              <SlidingCard
                leaving={card === leaving}
                onSwipingChange={setIsSwiping}
                onSwipedAway={() => navigation.dispatch(StackActions.pop())}
              >
                <Scene card={card} leaving={card === leaving} />
              </SlidingCard>
            )}
          </Dormant>
        ))}
      </View>
    </NavigationContent>
  );
}

/** A navigator of pushed screens. Covered ones keep their state. */
export const createCardStack = createNavigatorFactory(CardStack);

const styles = StyleSheet.create({
  // A browser scrolls a hidden overflow to reach the cursor in a card that is still sliding in.
  stack: { flex: 1, overflow: Platform.select({ web: 'clip', default: 'hidden' }) },
  layer: { position: 'absolute', inset: 0 },
});

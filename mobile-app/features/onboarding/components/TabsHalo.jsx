import { View } from 'react-native';

import { Glyph, Rise } from '../../../components/index.js';
import { makeStyles, useContributions, useFrame, useLook } from '../../../hooks/index.js';

const HUES = ['violet', 'rose', 'amber', 'teal', 'blue'];
const TILE = 46;
const ROOM_ABOVE = 66;
const HALF_EMBLEM = 44;
const REACH = { x: 116, y: 86 };
const SHORTEST_SCREEN = 780;

/** The tabs' icons in an arch over the emblem that follows it, where there is room. */
export function TabsHalo() {
  const styles = useStyles();
  const { colors, largeText } = useLook();
  const { height } = useFrame();
  const tabs = useContributions('tab');
  if (largeText || height < SHORTEST_SCREEN) return null;

  function renderTile({ name, icon }, index) {
    const angle = Math.PI * (index / (tabs.length - 1) - 0.5);
    const place = { left: Math.sin(angle) * REACH.x - TILE / 2, top: -Math.cos(angle) * REACH.y - TILE / 2 };
    return (
      <Rise key={name} order={index + 1} style={[styles.place, place]}>
        <View style={[styles.tile, { transform: [{ rotate: `${angle / 8}rad` }] }]}>
          <Glyph icon={icon} size={22} color={colors.fills[HUES[index % HUES.length]]} />
        </View>
      </Rise>
    );
  }

  return (
    <View aria-hidden style={styles.room}>
      <View style={styles.centre}>{tabs.map(renderTile)}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  room: { height: ROOM_ABOVE - space.sm, alignItems: 'center' },
  centre: { top: ROOM_ABOVE + HALF_EMBLEM },
  place: { position: 'absolute' },
  tile: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.lg,
  },
}));

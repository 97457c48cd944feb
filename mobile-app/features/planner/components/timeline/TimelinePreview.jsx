import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { useItemLabels } from '../../hooks/usePlannerData.js';
import { wakingHoursSetting } from '../../services/settings.js';
import { BlockFace, BlockWords } from './BlockFace.jsx';
import { placement, rulerFor } from './columnMetrics.js';
import { useColumnStyles } from './DayColumn.jsx';
import { FreeGap } from './FreeGap.jsx';
import { HourLines } from './HourLines.jsx';
import { TimeMarker } from './TimeMarker.jsx';

const hours = (from, to) => ({ start: from * 60, end: to * 60 });

const SHOWN = hours(8.75, 12.75);
const NOW = 9 * 60 + 40;
const GAP = hours(10, 11);
const BLOCKS = [
  { name: 'meeting', look: 'solid', hue: 'violet', span: hours(9, 10) },
  { name: 'walk', look: 'event', hue: 'teal', span: hours(11, 11.75), width: 0.5 },
  { name: 'call', look: 'task', hue: 'blue', span: hours(11.25, 11.75), left: 0.5, width: 0.5 },
  { name: 'lunch', look: 'event', hue: 'orange', span: hours(12, 13) },
];

/** A picture of a morning, for those who do not have the timeline yet. */
export function TimelinePreview() {
  const styles = useColumnStyles();
  const { t } = useTranslation();
  const theme = useLook();
  const labels = useItemLabels();
  const ruler = rulerFor(theme, []);
  const shown = placement(ruler, SHOWN);
  const drawing = { ruler, labels };

  function renderBlock({ name, look, hue, span, ...lane }) {
    const place = placement(ruler, span, lane);
    const elapsed = look === 'solid' ? ruler.offsetOf(NOW) - place.top : 0;
    const title = t(`timeline.preview.${name}`);
    return (
      <View key={name} style={place}>
        <BlockFace look={look} hue={hue} elapsed={elapsed} />
        <BlockWords look={look} height={place.height} title={title} details={[labels.span(span)]} />
      </View>
    );
  }

  return (
    <Panel flush style={{ height: shown.height }}>
      <View style={{ top: -shown.top, height: ruler.height }}>
        <HourLines wakingHours={wakingHoursSetting.fallback} nowMinute={NOW} {...drawing} />
        <View style={styles.lanes}>
          <FreeGap gap={GAP} nowMinute={NOW} {...drawing} />
          {BLOCKS.map(renderBlock)}
        </View>
        <TimeMarker isNow minute={NOW} {...drawing} />
      </View>
    </Panel>
  );
}

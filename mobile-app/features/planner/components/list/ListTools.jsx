import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  Chip,
  ChipRow,
  IconButton,
  Labelled,
  Row,
  SearchField,
  Sheet,
} from '../../../../components/index.js';
import { makeStyles, useLook, useScreens, useVault } from '../../../../hooks/index.js';
import { warmSearch } from '../../../../services/search/index.js';
import { useTags } from '../../../tags/index.js';
import { useProjects } from '../../hooks/usePlannerData.js';
import { PRIORITIES } from '../../model/itemTypes.js';
import { PRIORITY_TONES } from '../PriorityMark.jsx';

/** The choices for each part of a filter, as chips' props. */
function useFilterChoices() {
  const { t } = useTranslation();
  const { colors } = useLook();
  const projects = useProjects().filter(({ archived }) => !archived);
  return Object.entries({
    projectId: projects.map(({ id, name, color }) => [id, { label: name, icon: Folder, color: colors.hues[color] }]),
    tagId: useTags().all.map(({ id, name }) => [id, { label: name, icon: Hash }]),
    priority: PRIORITIES.map((priority) => [
      priority,
      { label: t(`planner.priorities.${priority}`), icon: Flag, color: colors[PRIORITY_TONES[priority]] },
    ]),
  }).filter(([, choices]) => choices.length > 0);
}

/** Search, filters, and the ways to completed items and to the map. */
export function ListTools({ filter, onFilter, showsCompleted, onShowCompleted }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const vault = useVault();
  const screens = useScreens();
  const parts = useFilterChoices();
  const [isChoosing, setIsChoosing] = useState(false);
  const change = (part, value) => onFilter({ ...filter, [part]: value });
  const inForce = parts.flatMap(([part, choices]) =>
    choices.filter(([value]) => value === filter[part]).map(([, chip]) => [part, chip]),
  );

  // A filter whose project or tag has gone would have no chip to remove it by.
  const orphan = ['projectId', 'tagId'].find((part) => filter[part] && !inForce.some(([name]) => name === part));
  useEffect(() => {
    if (orphan) onFilter({ ...filter, [orphan]: null });
  }, [orphan, filter, onFilter]);

  return (
    <View style={styles.tools}>
      <Row wrap>
        <SearchField
          label={t('common.search')}
          value={filter.text}
          onChange={(text) => change('text', text)}
          onFocus={() => warmSearch(vault, 'item')}
          style={styles.search}
        />
        <Row>
          <IconButton
            icon={ListFilter}
            label={t('planner.filter.title')}
            active={inForce.length > 0}
            onPress={() => setIsChoosing(true)}
          />
          <IconButton
            icon={CheckCheck}
            label={t('planner.showCompleted')}
            active={showsCompleted}
            onPress={() => onShowCompleted(!showsCompleted)}
          />
          <IconButton icon={MapIcon} label={t('planner.map.title')} onPress={() => screens.open('PlannerMap')} />
        </Row>
      </Row>
      <ChipRow>
        {inForce.map(([part, chip]) => (
          <Chip key={part} selected {...chip} onRemove={() => change(part, null)} />
        ))}
      </ChipRow>
      <Sheet open={isChoosing} title={t('planner.filter.title')} onClose={() => setIsChoosing(false)}>
        {parts.map(([part, choices]) => (
          <Labelled key={part} label={t(`planner.filter.${part}`)}>
            <ChipRow>
              {choices.map(([value, chip]) => (
                <Chip
                  key={value}
                  {...chip}
                  selected={value === filter[part]}
                  onPress={() => change(part, value === filter[part] ? null : value)}
                />
              ))}
            </ChipRow>
          </Labelled>
        ))}
        <ActionButton label={t('common.done')} onPress={() => setIsChoosing(false)} />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  tools: { paddingHorizontal: space.md, paddingVertical: space.xs },
  search: { flexGrow: 1, flexBasis: largeText ? 180 : 120 },
}));

import CheckCheck from 'lucide-react-native/icons/check-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, IconButton, Row, SearchField } from '../../../../components/index.js';
import { makeStyles, useScreens, useVault } from '../../../../hooks/index.js';
import { warmSearch } from '../../../../services/search/index.js';
import { FilterSheet, useFilterChoices } from './FilterSheet.jsx';

/** Search, filters, and the ways to completed items and to the map. */
export function ListTools({ filter, onFilter, showsCompleted, onShowCompleted }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const vault = useVault();
  const screens = useScreens();
  const choices = useFilterChoices();
  const [isChoosing, setIsChoosing] = useState(false);
  const change = (part, value) => onFilter({ ...filter, [part]: value });
  const chosenIn = (part) => choices[part].find(({ value }) => value === filter[part]);
  // A search needs the room, and looks among completed items anyway.
  const isSearching = filter.text !== '';
  const inForce = Object.keys(choices).filter(chosenIn);

  // A filter whose project or tag has gone would have no chip to remove it by.
  const orphan = Object.keys(choices).find((part) => filter[part] && !chosenIn(part));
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
          {(showsCompleted || !isSearching) && (
            <IconButton
              icon={CheckCheck}
              label={t('planner.showCompleted')}
              active={showsCompleted}
              onPress={() => onShowCompleted(!showsCompleted)}
            />
          )}
          {!isSearching && (
            <IconButton icon={MapIcon} label={t('planner.map.title')} onPress={() => screens.open('PlannerMap')} />
          )}
        </Row>
      </Row>
      <ChipRow>
        {inForce.map((part) => (
          <Chip key={part} selected {...chosenIn(part)} onRemove={() => change(part, null)} />
        ))}
      </ChipRow>
      <FilterSheet open={isChoosing} {...{ choices, filter }} onChange={change} onClose={() => setIsChoosing(false)} />
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  tools: { paddingHorizontal: space.md, paddingVertical: space.xs },
  search: { flexGrow: 1, flexBasis: largeText ? 180 : 120 },
}));

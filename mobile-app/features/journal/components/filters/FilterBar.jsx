import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, IconButton, Row, SearchField } from '../../../../components/index.js';
import { makeStyles, useLook, useVault } from '../../../../hooks/index.js';
import { filterCount, NO_FILTERS } from '../../model/index.js';
import { warmFinding } from '../../services/index.js';
import { FilterSheet } from './FilterSheet.jsx';
import { useFilterChips } from './useFilterChips.jsx';

/** The search and filters that all four views share. `onChange` is a state's setter. */
export function FilterBar({ filters, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { largeText } = useLook();
  const vault = useVault();
  const [isOpen, setIsOpen] = useState(false);
  const groups = useFilterChips(filters, onChange, isOpen);
  const chosen = Object.values(groups).flatMap((chips) => chips.filter(({ selected }) => selected));
  const clear = () => onChange(({ query }) => ({ ...NO_FILTERS, query }));
  return (
    <Column gap="xs">
      <Row>
        <SearchField
          label={t('journal.search')}
          placeholder={t(largeText ? 'common.search' : 'journal.search')}
          value={filters.query}
          onChange={(query) => onChange((last) => ({ ...last, query }))}
          onFocus={() => warmFinding(vault)}
          style={styles.search}
        />
        <IconButton
          icon={ListFilter}
          label={t('journal.filters.title')}
          active={filterCount(filters) > 0}
          onPress={() => setIsOpen(true)}
          style={styles.opener}
        />
      </Row>
      {chosen.length > 0 && (
        <ChipRow scroll>
          {chosen.map(({ id, toggle, ...chip }) => (
            <Chip key={id} {...chip} onRemove={toggle} />
          ))}
        </ChipRow>
      )}
      <FilterSheet
        open={isOpen}
        groups={groups}
        onClear={filterCount(filters) > 0 && clear}
        onClose={() => setIsOpen(false)}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  search: { flex: 1 },
  opener: { width: sizes.control, height: sizes.control },
}));

import Hash from 'lucide-react-native/icons/hash';
import { memo } from 'react';

import { Chip, ChipRow } from '../../../../components/index.js';
import { useFirstFewFirst } from '../../hooks/useFirstFewFirst.js';

export const TagFilter = memo(function TagFilter({ tags, tagId, setTagId }) {
  const shown = useFirstFewFirst(tags);
  if (shown.length === 0) return null;
  return (
    <ChipRow scroll>
      {shown.map(({ id, name }) => (
        <Chip
          key={id}
          icon={Hash}
          label={name}
          selected={id === tagId}
          onPress={() => setTagId(id === tagId ? null : id)}
        />
      ))}
    </ChipRow>
  );
});

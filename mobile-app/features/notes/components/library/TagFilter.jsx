import Hash from 'lucide-react-native/icons/hash';
import { memo } from 'react';

import { Chip } from '../../../../components/index.js';
import { SidewaysList } from './SidewaysList.jsx';

export const TagFilter = memo(function TagFilter({ tags, tagId, setTagId }) {
  const renderTag = ({ id, name }) => (
    <Chip
      key={id}
      icon={Hash}
      label={name}
      selected={id === tagId}
      onPress={() => setTagId(id === tagId ? null : id)}
    />
  );
  return <SidewaysList>{tags.map(renderTag)}</SidewaysList>;
});

import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/index.js';
import { useTags } from '../hooks/useTags.js';
import { TagSheet } from './TagSheet.jsx';

/** Tags among other chips, for what is written rather than filled in. `value` is their ids. */
export function TagChips({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const tags = useTags().of(value);
  const open = () => setIsOpen(true);
  return (
    <>
      {tags.map(({ id, name }) => (
        <Chip key={id} icon={Hash} label={name} spokenLabel={t('tags.named', { name })} onPress={open} />
      ))}
      {tags.length === 0 && <Chip icon={Hash} label={t('tags.title')} spokenLabel={t('tags.addSome')} onPress={open} />}
      <TagSheet open={isOpen} onClose={() => setIsOpen(false)} value={value} onChange={onChange} />
    </>
  );
}

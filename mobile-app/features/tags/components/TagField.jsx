import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/index.js';
import { useTags } from '../hooks/useTags.js';
import { TagSheet } from './TagSheet.jsx';

/** A form's tags. `value` is their ids. */
export function TagField({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = useTags()
    .of(value)
    .map(({ name }) => name);
  return (
    <>
      <PickerField label={t('tags.title')} icon={Hash} text={names.join(', ')} onPress={() => setIsOpen(true)} />
      <TagSheet open={isOpen} onClose={() => setIsOpen(false)} value={value} onChange={onChange} />
    </>
  );
}

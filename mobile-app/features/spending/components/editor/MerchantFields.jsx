import HandCoins from 'lucide-react-native/icons/hand-coins';
import Store from 'lucide-react-native/icons/store';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, Field, TextField } from '../../../../components/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { CategoryField } from '../categories/CategoryField.jsx';

/** The merchant with its suggestions, and the category. `memory` is from `useMerchantMemory`. */
export function MerchantFields({ form, memory, catalogue, isIncome }) {
  const { t } = useTranslation();
  const lookOf = useCategoryLook(catalogue);
  const typed = useWatch({ control: form.control, name: 'merchant' });
  return (
    <>
      <Column gap="xs">
        <Field
          form={form}
          name="merchant"
          as={TextField}
          label={t(isIncome ? 'spending.editor.payer' : 'spending.editor.merchant')}
          icon={isIncome ? HandCoins : Store}
          autoCapitalize="words"
          autoCorrect={false}
          onChange={memory.recall}
        />
        {memory.suggestions.length > 0 && (
          <ChipRow scroll>
            {memory.suggestions.map(({ merchant, categoryId }) => (
              <Chip
                key={merchant}
                label={merchant}
                icon={lookOf(categoryId).icon}
                color={lookOf(categoryId).color}
                selected={merchant === typed}
                onPress={() => memory.pick(merchant)}
              />
            ))}
          </ChipRow>
        )}
      </Column>
      <Field form={form} name="categoryId" as={CategoryField} catalogue={catalogue} isIncome={isIncome} />
    </>
  );
}

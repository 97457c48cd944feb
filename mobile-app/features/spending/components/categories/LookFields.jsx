import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, HueField, IconButton, Labelled, Row } from '../../../../components/index.js';
import { NAMED_ICONS } from '../icons.js';

/** A form's `hue` and `icon`. */
export function LookFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Field form={form} name="hue" as={HueField} label={t('common.colour')} />
      <Field form={form} name="icon" as={IconChoice} label={t('spending.categories.icon')} />
    </>
  );
}

function IconChoice({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Labelled label={label}>
      <Row role="group" aria-label={label} wrap>
        {Object.entries(NAMED_ICONS).map(([key, icon]) => (
          <IconButton
            key={key}
            icon={icon}
            label={t(`spending.icons.${key}`)}
            active={key === value}
            onPress={() => onChange(key)}
            style={styles.icon}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ icon: { flexGrow: 1, flexBasis: 52, maxWidth: 72 } });

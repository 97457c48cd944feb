import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Sheet, Tappable } from '../../../components/index.js';
import { sizes } from '../../../constants/theme.js';
import { makeStyles } from '../../../hooks/index.js';
import { ICON_NAMES, TemplateIcon } from './TemplateIcon.jsx';

export function TemplateIconField({ label, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function pick(name) {
    setIsOpen(false);
    onChange(name);
  }

  return (
    <>
      <Tappable label={label} onPress={() => setIsOpen(true)}>
        <TemplateIcon name={value} size={sizes.control} />
      </Tappable>
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Row wrap gap="none" role="radiogroup" aria-label={label}>
          {ICON_NAMES.map((name) => (
            <Tappable
              key={name}
              role="radio"
              aria-checked={name === value}
              label={t(`templates.icons.${name}`)}
              onPress={() => pick(name)}
              style={styles.cell}
            >
              <View style={[styles.ring, name === value && styles.chosen]}>
                <TemplateIcon name={name} size={sizes.plus} />
              </View>
            </Tappable>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cell: { width: '25%', alignItems: 'center', paddingVertical: space.xs },
  ring: { padding: 3, borderRadius: radius.full, borderWidth: 2, borderColor: colors.surface },
  chosen: { borderColor: colors.accent },
}));

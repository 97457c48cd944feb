import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText, Column, Glyph, IconButton, Panel, Tappable } from '../../../components/index.js';
import { makeStyles, useLook, useScreens } from '../../../hooks/index.js';
import { plainTextOf } from '../../../utils/richText/index.js';
import { fillPlaceholders } from '../model/index.js';
import { TemplateIcon } from './TemplateIcon.jsx';

function questionsOf({ body }) {
  const lines = plainTextOf(fillPlaceholders(body, {})).split('\n');
  const hasTitle = body.content[0].attrs?.level === 1 && lines.length > 1;
  return lines.slice(Number(hasTitle)).join(' · ');
}

export function TemplateCard({ template, onMenu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { largeText } = useLook();
  const screens = useScreens();
  const { id, name, icon } = template;
  return (
    <Panel flush style={styles.card}>
      <Sortable.Handle>
        <View style={styles.grip}>
          <Glyph icon={GripVertical} size={18} tone="faint" />
        </View>
      </Sortable.Handle>
      <Tappable wide label={name} onPress={() => screens.open('TemplateEditor', { id })} style={styles.opener}>
        {!largeText && <TemplateIcon name={icon} size={40} />}
        <Column gap="none" grow>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" tone="secondary" numberOfLines={1}>
            {questionsOf(template)}
          </AppText>
        </Column>
      </Tappable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('common.moreFor', { name })}
        onPress={() => onMenu(template)}
      />
    </Panel>
  );
}

const useStyles = makeStyles(({ sizes, space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  grip: { width: sizes.touch, height: 64, marginRight: -6, alignItems: 'center', justifyContent: 'center' },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
}));

import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '../../../context/LookProvider.jsx';
import { IconButton } from '../../basics/IconButton.jsx';
import { FormatButtons } from './FormatButtons.jsx';

/** One row that scrolls sideways, or unfolds to show every button at once. */
export function Toolbar({ bridge, status: { active, possible, isFocused }, tools, hasKeyboard }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const command = (name, icon, labelKey, disabled) => (
    <IconButton variant="plain" icon={icon} label={t(labelKey)} disabled={disabled} onPress={() => bridge.run(name)} />
  );
  const buttons = (
    <>
      {tools.map(({ key, ...tool }) => (
        <IconButton key={key} variant="plain" tone="accent" {...tool} />
      ))}
      <FormatButtons bridge={bridge} active={active.join(' ')} />
    </>
  );

  return (
    <View role="toolbar" aria-label={t('editor.toolbar')} style={[styles.toolbar, isUnfolded && styles.unfolded]}>
      {isUnfolded ? (
        buttons
      ) : (
        <>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
            {buttons}
          </ScrollView>
          <View style={styles.rule} />
        </>
      )}
      <View style={styles.end}>
        {possible.includes('redo') && command('redo', Redo, 'editor.redo')}
        {command('undo', Undo, 'editor.undo', !possible.includes('undo'))}
        {hasKeyboard && isFocused && command('blur', KeyboardOff, 'editor.hideKeyboard')}
        <IconButton
          variant="plain"
          icon={isUnfolded ? ChevronsDown : ChevronsUp}
          label={t('editor.allTools')}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toolbar: { flex: 1, flexDirection: 'row' },
  unfolded: { flexWrap: 'wrap' },
  end: { flexDirection: 'row', marginLeft: 'auto' },
  rule: { width: 1, marginVertical: 10, backgroundColor: colors.outline },
}));

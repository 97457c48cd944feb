import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../../context/LookProvider.jsx';
import { IconButton } from '../../basics/IconButton.jsx';
import { CaretActions } from './CaretActions.jsx';
import { FormatButtons } from './FormatButtons.jsx';

function watchKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// In a browser, a press would take the focus from the text.
const keepFocus = (event) => event.preventDefault();

/** The toolbar, and above it whatever belongs to the place where the caret is. */
export function EditorBars({ bridge, tools = [], renderSuggestions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const status = useSyncExternalStore(bridge.subscribe, bridge.getStatus);
  const hasKeyboard = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const isLinking = status.isFocused && status.linkQuery !== null && renderSuggestions;

  return (
    <View onMouseDown={keepFocus} style={[styles.bars, !hasKeyboard && { marginBottom: bottom }]}>
      {isLinking ? renderSuggestions(status.linkQuery) : <CaretActions bridge={bridge} status={status} />}
      <View role="toolbar" aria-label={t('editor.toolbar')} style={styles.toolbar}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
          {tools.map(({ key, ...tool }) => (
            <IconButton key={key} variant="plain" tone="accent" {...tool} />
          ))}
          {tools.length > 0 && <View style={styles.rule} />}
          <FormatButtons bridge={bridge} active={status.active.join(' ')} />
        </ScrollView>
        <View style={styles.rule} />
        {status.possible.includes('redo') && (
          <IconButton variant="plain" icon={Redo} label={t('editor.redo')} onPress={() => bridge.run('redo')} />
        )}
        <IconButton
          variant="plain"
          icon={Undo}
          label={t('editor.undo')}
          disabled={!status.possible.includes('undo')}
          onPress={() => bridge.run('undo')}
        />
        {hasKeyboard && status.isFocused && (
          <IconButton
            variant="plain"
            icon={KeyboardOff}
            label={t('editor.hideKeyboard')}
            onPress={() => bridge.run('blur')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  bars: { paddingHorizontal: space.md, paddingBottom: space.sm },
  toolbar: {
    flexDirection: 'row',
    marginHorizontal: -space.sm,
    padding: space.xs,
    borderRadius: radius.md + space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.md,
  },
  rule: { width: 1, marginVertical: 10, marginHorizontal: space.xs, backgroundColor: colors.outline },
}));

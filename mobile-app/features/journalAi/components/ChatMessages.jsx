import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, LeafMark, PageScroll } from '../../../components/index.js';
import { makeStyles, useLook } from '../../../hooks/index.js';

export function ChatMessages({ messages, isThinking, children }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <PageScroll
      ref={scroller}
      gap="sm"
      role="log"
      tabIndex={0}
      onContentSizeChange={showLatest}
      // The keyboard and a growing field both take room from it.
      onLayout={showLatest}
    >
      <Listener />
      <Bubble text={t('journalAi.chat.greeting')} />
      {messages.map(({ role, text }, index) => (
        <Bubble key={index} isMine={role === 'user'} text={text} />
      ))}
      {isThinking && <Bubble tone="faint" text={t('ai.thinking')} />}
      {children}
    </PageScroll>
  );
}

function Listener() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.listener}>
      <View style={styles.face}>
        <LeafMark size={36} color={useLook().colors.accent} />
      </View>
      <AppText variant="caption" tone="faint" centered>
        {t('journalAi.chat.private')}
      </AppText>
    </Column>
  );
}

function Bubble({ isMine, text, tone = isMine ? 'onPrimary' : 'text' }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
      <AppText selectable tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  listener: { alignItems: 'center', paddingVertical: space.sm },
  face: { padding: 12, borderRadius: radius.full, backgroundColor: colors.tint },
  bubble: { maxWidth: '85%', paddingHorizontal: space.md, paddingVertical: 12, borderRadius: radius.lg, ...shadow.sm },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: space.sm, backgroundColor: colors.primary },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

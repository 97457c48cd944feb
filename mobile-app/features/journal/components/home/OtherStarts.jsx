import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ChipRow, Glyph, Row, Tappable } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useLook, useNow, useScreens } from '../../../../hooks/index.js';
import { dayOf, timeOf } from '../../../../utils/dates/index.js';
import { TemplateSheet } from '../../../templates/index.js';

/** Ways to begin when a blank page is too much. */
export function OtherStarts() {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const screens = useScreens();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const beginWith = (tool) => () => screens.open('EntryEditor', { tool });
  const starts = (
    <>
      <Start hue="blue" icon={ImagePlus} label={t('photos.photo')} onPress={beginWith('photos')} />
      <Start hue="rose" icon={Mic} label={t('journal.voice')} onPress={beginWith('memo')} />
      <Start hue="teal" icon={LayoutTemplate} label={t('journal.template')} onPress={() => setIsPicking(true)} />
      <Start
        hue="violet"
        icon={MessageCircle}
        label={t('journalAi.chat.title')}
        onPress={() => screens.open('DailyChat')}
      />
    </>
  );
  return (
    <>
      {largeText ? <ChipRow scroll>{starts}</ChipRow> : <Row>{starts}</Row>}
      <TemplateSheet
        open={isPicking}
        onClose={() => setIsPicking(false)}
        facts={{ day: dayOf(now), time: timeOf(now) }}
        onPick={({ id }) => screens.open('EntryEditor', { templateId: id })}
      />
    </>
  );
}

function Start({ hue, icon, label, onPress }) {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[styles.start, { backgroundColor: withAlpha(colors.fills[hue], 0.13) }]}
    >
      <Glyph icon={icon} color={colors.hues[hue]} />
      <AppText variant="badge" centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = makeStyles(({ largeText, radius, space }) => ({
  start: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    ...(largeText ? { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md } : { flex: 1, gap: 3 }),
  },
}));

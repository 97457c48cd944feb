import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Row } from '../../../../components/index.js';
import { makeStyles, useNow, useScreens } from '../../../../hooks/index.js';
import { dayOf, timeOf } from '../../../../utils/dates/index.js';
import { TemplateSheet } from '../../../templates/index.js';

/** Two ways to begin when a blank page is too much. */
export function OtherStarts() {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const look = { variant: 'soft', compact: true, style: styles.button };
  return (
    <Row wrap>
      <ActionButton {...look} icon={LayoutTemplate} label={t('journal.template')} onPress={() => setIsPicking(true)} />
      <ActionButton
        {...look}
        icon={MessageCircle}
        label={t('journalAi.chat.title')}
        onPress={() => screens.open('DailyChat')}
      />
      <TemplateSheet
        open={isPicking}
        onClose={() => setIsPicking(false)}
        facts={{ day: dayOf(now), time: timeOf(now) }}
        onPick={({ id }) => screens.open('EntryEditor', { templateId: id })}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ textScale }) => ({ button: { flexGrow: 1, flexBasis: 130 * textScale } }));

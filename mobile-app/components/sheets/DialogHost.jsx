import { useTranslation } from 'react-i18next';

import { usePendingQuestions } from '../../context/DialogsProvider.jsx';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Column } from '../basics/Stack.jsx';
import { OptionList, SEARCH_FROM } from './OptionList.jsx';
import { Sheet } from './Sheet.jsx';
import { TextQuestion } from './TextQuestion.jsx';

const BODIES = { confirm: YesOrNo, choose: OptionList, askText: TextQuestion };

/** Shows the questions asked through `useDialogs`. */
export function DialogHost() {
  return usePendingQuestions().map(({ key, kind, open, details: { title, message, ...details }, answer }) => {
    const Body = BODIES[kind];
    return (
      <Sheet key={key} open={open} title={title} full={details.options?.length >= SEARCH_FROM} onClose={answer}>
        {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
        <Body {...details} onAnswer={answer} />
      </Sheet>
    );
  });
}

function YesOrNo({ confirmLabel, cancelLabel, danger, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <ActionButton variant={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={() => onAnswer(true)} />
      <ActionButton variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
    </Column>
  );
}

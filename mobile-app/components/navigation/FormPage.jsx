import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardQuestion, useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { ActionButton } from '../basics/ActionButton.jsx';
import { Page } from './Page.jsx';
import { PageScroll } from './PageScroll.jsx';

/**
 * A screen around a `useCheckedForm`. Save runs `onSave(values)` and goes back; leaving with
 * changes asks first. Each of `closingActions` is a button at the foot, `{ label, icon, danger?,
 * onPress }`, whose `onPress` returns what `act` did: the page closes when that went well.
 */
export function FormPage({
  title,
  form,
  onSave,
  savedMessage,
  saveLabel,
  startsUnsaved,
  actions,
  closingActions = [],
  children,
}) {
  const { t } = useTranslation();
  const screens = useScreens();
  const askToDiscard = useDiscardQuestion();
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = useRef(false);
  useLeaveGuard(() => isFinished.current || !(isDirty || startsUnsaved) || askToDiscard());

  function finish() {
    isFinished.current = true;
    screens.close();
  }

  const save = useSubmit(form, { onSave, savedMessage, onSaved: finish });

  return (
    <Page
      title={title}
      actions={
        <>
          {actions}
          <ActionButton compact label={saveLabel ?? t('common.save')} onPress={save} />
        </>
      }
    >
      <PageScroll>
        {children}
        {closingActions.filter(Boolean).map(({ danger, onPress, ...button }) => (
          <ActionButton
            key={button.label}
            variant={danger ? 'plainDanger' : 'soft'}
            onPress={async () => (await onPress())?.ok && finish()}
            {...button}
          />
        ))}
      </PageScroll>
    </Page>
  );
}

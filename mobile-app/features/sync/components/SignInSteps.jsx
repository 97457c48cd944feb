import Cloud from 'lucide-react-native/icons/cloud';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Server from 'lucide-react-native/icons/server';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Column, Field, TextField } from '../../../components/index.js';
import { useAction, useDevice, useLeaveGuard } from '../../../hooks/index.js';
import { CODE_INPUT } from '../hooks/useLeaving.js';
import { useServerForm } from '../hooks/useServerForm.js';
import { useSyncLink } from '../hooks/useSyncLink.js';
import { codeField, codeSchema, signInSchema } from '../model/forms.js';
import { SetUpPage } from './SetUpPage.jsx';

const AS_TYPED = { as: TextField, autoCapitalize: 'none', autoCorrect: false };

export function SignInSteps() {
  const { syncServer } = useDevice();
  const { link } = useSyncLink();
  const [target, setTarget] = useState({
    address: link.address ?? syncServer.suggestedAddress,
    email: link.email ?? '',
  });
  const [isSent, setIsSent] = useState(false);

  function noteSent(sentTo) {
    setTarget(sentTo);
    setIsSent(true);
  }

  return isSent ? (
    <CodeStep target={target} onChangeTarget={() => setIsSent(false)} />
  ) : (
    <EmailStep target={target} onSent={noteSent} />
  );
}

function EmailStep({ target, onSent }) {
  const { t } = useTranslation();
  const { account } = useSyncLink();
  const email = useRef(null);
  const { bind, ...submitting } = useServerForm(signInSchema, target, {
    onSubmit: (checked) => account.requestCode(checked).then(() => onSent(checked)),
    blame: { unreachable: 'address', notAServer: 'address', tooManyCodes: 'email', codeNotSent: 'email' },
  });
  return (
    <SetUpPage
      step="email"
      hero={{ icon: Cloud, title: t('sync.signIn.heading'), message: t('sync.signIn.message') }}
      submitLabel={t('sync.signIn.send')}
      {...submitting}
    >
      <Field
        {...AS_TYPED}
        {...bind('address')}
        icon={Server}
        label={t('sync.signIn.address')}
        placeholder={t('sync.signIn.addressExample')}
        hint={t('sync.signIn.addressHint')}
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => email.current.focus()}
      />
      <Field
        {...AS_TYPED}
        {...bind('email')}
        ref={email}
        icon={Mail}
        label={t('sync.signIn.email')}
        hint={t('sync.signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitting.submit}
      />
    </SetUpPage>
  );
}

function CodeStep({ target, onChangeTarget }) {
  const { t } = useTranslation();
  const { account } = useSyncLink();
  const act = useAction();
  const { bind, ...submitting } = useServerForm(
    codeSchema,
    { code: '' },
    {
      onSubmit: ({ code }) => account.signIn({ ...target, code }),
      blame: { wrongCode: 'code', notInvited: 'code' },
    },
  );
  // Back goes one step, to what was typed there.
  useLeaveGuard(() => void onChangeTarget());
  const resend = () => act(() => account.requestCode(target), t('sync.signIn.resent'));
  const code = bind('code');

  function submitOnceWhole(text) {
    code.onChange();
    if (codeField.safeParse(text).success) submitting.submit();
  }
  return (
    <SetUpPage
      step="code"
      hero={{
        icon: MailOpen,
        title: t('sync.signIn.codeHeading'),
        message: t('sync.signIn.codeMessage', { email: target.email }),
      }}
      submitLabel={t('sync.signIn.confirm')}
      {...submitting}
    >
      <Field
        {...CODE_INPUT}
        {...code}
        as={TextField}
        label={t('sync.signIn.code')}
        variant="title"
        autoFocus
        onChange={submitOnceWhole}
        onSubmitEditing={submitting.submit}
      />
      <Column gap="none">
        <ActionButton variant="plain" label={t('sync.signIn.resend')} onPress={resend} />
        <ActionButton variant="plain" label={t('sync.signIn.change')} onPress={onChangeTarget} />
      </Column>
    </SetUpPage>
  );
}

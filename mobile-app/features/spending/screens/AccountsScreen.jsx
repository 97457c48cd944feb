import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, HeroPanel, Rise, Sheet, SwitchRow } from '../../../components/index.js';
import { useDevice, useDialogs, useLook, useScreens, useVault } from '../../../hooks/index.js';
import { AmountQuestion } from '../components/amounts/AmountQuestion.jsx';
import { HeroFigure } from '../components/Figure.jsx';
import { ACCOUNT_HUES, ACCOUNT_ICONS } from '../components/icons.js';
import { MoneyRow } from '../components/MoneyRow.jsx';
import { SectionedList } from '../components/SectionedList.jsx';
import { CollectionPage } from '../components/CollectionPage.jsx';
import { useBooks } from '../hooks/useBooks.js';
import { useMoneyIn } from '../hooks/useMoney.js';
import { signedBalance } from '../model/index.js';
import { correctBalance } from '../services/index.js';

export function AccountsScreen() {
  const { t } = useTranslation();
  return (
    <CollectionPage
      title={t('spending.accounts.title')}
      add={{ screen: 'AccountEditor', label: t('spending.accounts.new'), firstLabel: t('spending.accounts.first') }}
      blank={{ icon: Landmark, title: t('spending.accounts.none'), message: t('spending.accounts.why') }}
      query={useBooks()}
    >
      {(books) => books.accounts.length > 0 && <Balances {...books} />}
    </CollectionPage>
  );
}

function Balances({ accounts, catalogue, currency, balanceMinor }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { menu } = useDialogs();
  const moneyIn = useMoneyIn();
  const [correcting, setCorrecting] = useState(null);
  const { hues } = useLook().colors;
  const spendable = accounts.filter(catalogue.isSpendable);

  const openMenu = (account) =>
    menu({
      title: account.name,
      actions: [
        {
          label: t('spending.transactions.see'),
          icon: ReceiptText,
          onPress: () => screens.open('Transactions', { filter: { accountId: account.id } }),
        },
        {
          label: t('spending.statement.title'),
          icon: Download,
          onPress: () => screens.open('StatementImport', { accountId: account.id }),
        },
        { label: t('spending.accounts.correct'), icon: Scale, onPress: () => setCorrecting(account) },
        accounts.length > 1 && {
          label: t('spending.accounts.move'),
          icon: ArrowLeftRight,
          onPress: () => screens.open('TransactionEditor', { draft: { kind: 'transfer', accountId: account.id } }),
        },
        {
          label: t('spending.accounts.edit'),
          icon: Pencil,
          onPress: () => screens.open('AccountEditor', { id: account.id }),
        },
      ],
    });
  const renderRow = (account) => (
    <MoneyRow
      color={hues[ACCOUNT_HUES[account.kind]]}
      icon={ACCOUNT_ICONS[account.kind]}
      title={account.name}
      detail={account.closed ? t('spending.accounts.closed') : t(`spending.accounts.kinds.${account.kind}`)}
      amount={moneyIn(account.currency).exact(account.balanceMinor)}
      amountTone={account.balanceMinor < 0 ? 'danger' : 'text'}
      onPress={() => openMenu(account)}
    />
  );

  const sections = [
    { rows: spendable, renderRow },
    {
      title: t('spending.accounts.setAside'),
      note: t('spending.accounts.setAsideNote'),
      rows: accounts.filter((account) => account.currency === currency && account.isSetAside),
      renderRow,
    },
    {
      title: t('spending.accounts.abroad'),
      note: t('spending.accounts.abroadNote'),
      rows: accounts.filter((account) => account.currency !== currency),
      renderRow,
    },
  ];

  return (
    <SectionedList sections={sections}>
      <Rise>
        <HeroPanel>
          <HeroFigure
            label={t('spending.accounts.total')}
            value={moneyIn(currency).exact(balanceMinor)}
            note={t('spending.accounts.across', { count: spendable.length, currency })}
          />
        </HeroPanel>
      </Rise>
      <Sheet open={Boolean(correcting)} title={t('spending.accounts.correct')} onClose={() => setCorrecting(null)}>
        {correcting && <Correction account={correcting} onDone={() => setCorrecting(null)} />}
      </Sheet>
    </SectionedList>
  );
}

function Correction({ account, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const { clock } = useDevice();
  return (
    <AmountQuestion
      autoFocus
      label={t('spending.accounts.balanceNow')}
      hint={t('spending.accounts.correctHint')}
      rules={{ currency: account.currency, least: -Infinity }}
      startMinor={Math.abs(account.balanceMinor)}
      values={{ isOwed: account.balanceMinor < 0 }}
      confirmLabel={t('common.save')}
      onSave={(values) => correctBalance(vault, account.id, signedBalance(values), clock.now())}
      savedMessage={t('spending.accounts.corrected')}
      onDone={onDone}
    >
      {(form) => <Field form={form} name="isOwed" as={SwitchRow} bare label={t('spending.accounts.owed')} />}
    </AmountQuestion>
  );
}

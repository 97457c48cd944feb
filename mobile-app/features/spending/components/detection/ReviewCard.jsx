import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, Column, Notice, Panel, Row } from '../../../../components/index.js';
import { useAction, useFormats, useScreens, useToday, useVault } from '../../../../hooks/index.js';
import { localWallClock } from '../../../../utils/dates/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { suitsBill } from '../../model/index.js';
import { acceptDetected, dismissDetected } from '../../services/index.js';
import { SettlesSwitch } from '../bills/SettlesSwitch.jsx';
import { MoneyRow } from '../MoneyRow.jsx';

/** One of `loadReview`'s items, to accept, edit or dismiss. */
export function ReviewCard({ item, catalogue }) {
  const { detected, suggestion, lookAlike, due } = item;
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const today = useToday();
  const formats = useFormats();
  const lookOf = useCategoryLook(catalogue);
  const [settles, setSettles] = useState(Boolean(due) && suitsBill(suggestion, due.bill));
  const nameOf = ({ merchant, kind }) => merchant || t(`spending.kinds.${kind}`);

  const edit = () => screens.open('TransactionEditor', { id: detected.id, draft: suggestion });
  // With no account in its currency, only the person knows what it came to.
  const accept = suggestion.accountId
    ? () => act(() => acceptDetected(vault, { ...item, due: settles && due }), t('spending.editor.saved'))
    : edit;
  const dismiss = () => act(() => dismissDetected(vault, item), t('spending.review.dismissed'));

  return (
    <Panel flush role="group" aria-label={nameOf(detected)} style={styles.card}>
      <MoneyRow
        {...lookOf(suggestion.categoryId)}
        title={nameOf(detected)}
        detail={formats.relativeMoment(localWallClock(new Date(detected.createdAt)), today)}
        amount={useMoney(detected.currency).signed(detected.amountMinor)}
        amountTone={detected.amountMinor > 0 ? 'success' : 'text'}
        aside={catalogue.account(suggestion.accountId)?.name ?? detected.delivery?.appName}
      />
      <Column gap="sm" style={styles.foot}>
        {lookAlike && (
          <Notice
            tone="warning"
            icon={Copy}
            title={t('spending.review.lookAlike')}
            message={t('spending.review.lookAlikeDetail', {
              name: nameOf(lookAlike),
              day: formats.day(lookAlike.date, 'short'),
            })}
          />
        )}
        {due && <SettlesSwitch due={due} value={settles} onChange={setSettles} />}
        <Row wrap>
          <ActionButton
            compact
            variant="outline"
            label={t('spending.review.dismiss')}
            onPress={dismiss}
            style={styles.button}
          />
          <ActionButton compact variant="outline" label={t('common.edit')} onPress={edit} style={styles.button} />
          <ActionButton
            compact
            variant="soft"
            label={t('spending.review.accept')}
            onPress={accept}
            style={[styles.button, styles.accept]}
          />
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, marginBottom: 12 },
  foot: { paddingHorizontal: 16, paddingBottom: 16 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
  accept: { flexGrow: 3 },
});

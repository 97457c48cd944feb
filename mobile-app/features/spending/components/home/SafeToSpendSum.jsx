import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Row } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';

/** The working behind safe-to-spend, laid out as a sum. */
export function SafeToSpendSum({ safe, money }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <Term label={t('spending.safe.balance')} value={money.exact(safe.balanceMinor)} />
      <Term label={t('spending.safe.bills')} value={money.exact(-safe.billsMinor)} />
      <Term label={t('spending.safe.goals')} value={money.exact(-safe.goalsMinor)} />
      <Term variant="strong" label={t('spending.safe.free')} value={money.exact(safe.freeMinor)} style={styles.ruled} />
      <Term label={t('spending.safe.days')} value={`÷ ${safe.daysLeft}`} />
      <Term
        variant="heading"
        tone="accent"
        label={t('spending.safe.title')}
        value={money.exact(safe.dailyMinor)}
        style={styles.answer}
      />
      <AppText variant="small" tone="secondary">
        {t('spending.safe.note')}
      </AppText>
    </>
  );
}

const Term = ({ label, value, variant, tone, style }) => (
  <Row accessible wrap spread gap="xs" style={style}>
    <AppText variant={variant} tone={variant ? tone : 'secondary'}>
      {label}
    </AppText>
    <AppText variant={variant} tone={tone} tabular style={figures.value}>
      {value}
    </AppText>
  </Row>
);

const figures = StyleSheet.create({ value: { marginLeft: 'auto' } });

const useStyles = makeStyles(({ colors, radius, space }) => ({
  ruled: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.outline },
  answer: { marginHorizontal: -12, padding: 12, borderRadius: radius.md, backgroundColor: colors.tint },
}));

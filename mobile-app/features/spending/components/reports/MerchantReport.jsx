import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, ProgressTrack, RowGroup } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useFirstFew } from '../../hooks/useFirstFew.jsx';
import { useMoney } from '../../hooks/useMoney.js';
import { MoneyRow } from '../MoneyRow.jsx';

export function MerchantReport({ byMerchant, period, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const { shown, moreRow } = useFirstFew(byMerchant);
  if (shown.length === 0) return <Notice icon={Store} message={t('spending.reports.noMerchants')} />;
  return (
    <RowGroup>
      {shown.map(({ key, merchant, categoryId, minor, visits }) => (
        <MoneyRow
          key={key}
          {...lookOf(categoryId)}
          title={merchant}
          detail={t('spending.reports.payments', { count: visits })}
          amount={money.exact(minor)}
          onPress={() => screens.open('Merchant', { merchant, lastMonth: period.to })}
          style={styles.row}
        >
          <ProgressTrack label={merchant} fraction={minor / byMerchant[0].minor} color={lookOf(categoryId).fill} />
        </MoneyRow>
      ))}
      {moreRow}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 14 } });

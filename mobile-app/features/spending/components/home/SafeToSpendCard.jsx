import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Glyph, HeroPanel, Notice, Row, Sheet, Tappable } from '../../../../components/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { FigureTiles, HeroFigure } from '../Figure.jsx';
import { SafeToSpendSum } from './SafeToSpendSum.jsx';

export function SafeToSpendCard({ safe, spentTodayMinor, currency }) {
  const { t } = useTranslation();
  const money = useMoney(currency);
  const [isExplaining, setIsExplaining] = useState(false);
  const headline = { label: t('spending.safe.title'), value: money.exact(safe.dailyMinor) };
  const beside = [
    { label: t('spending.safe.spentToday'), value: money.exact(spentTodayMinor) },
    { label: t('spending.safe.balance'), value: money.exact(safe.balanceMinor) },
  ];

  return (
    <Column>
      <Tappable
        wide
        label={[headline, ...beside].map((figure) => t('common.labelledValue', figure)).join(', ')}
        accessibilityHint={t('spending.safe.sumTitle')}
        onPress={() => setIsExplaining(true)}
      >
        <HeroPanel style={styles.hero}>
          <Row spread style={styles.top}>
            <HeroFigure {...headline} note={t('spending.safe.daysLeft', { count: safe.daysLeft })} />
            <Glyph icon={safe.shortfallMinor > 0 ? TriangleAlert : Info} tone="onPrimary" />
          </Row>
          <FigureTiles onHero figures={beside} />
        </HeroPanel>
      </Tappable>
      {safe.shortfallMinor > 0 && (
        <Notice
          tone="warning"
          title={t('spending.safe.short', { amount: money.exact(safe.shortfallMinor) })}
          message={t('spending.safe.shortAdvice')}
        />
      )}
      <Sheet open={isExplaining} title={t('spending.safe.sumTitle')} onClose={() => setIsExplaining(false)}>
        <SafeToSpendSum safe={safe} money={money} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({ hero: { gap: 14, padding: 20 }, top: { alignItems: 'flex-start' } });

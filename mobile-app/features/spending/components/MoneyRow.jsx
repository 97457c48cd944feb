import { View } from 'react-native';

import { AppText, Column, IconDisc, Tappable } from '../../../components/index.js';
import { makeStyles, useLook } from '../../../hooks/index.js';

/** A row that ends in an `amount`, with an optional `aside` beneath it. In large text both go under the title. */
export function MoneyRow({
  icon,
  color,
  title,
  detail,
  detailTone = 'faint',
  amount,
  amountTone,
  aside,
  onPress,
  onLongPress,
  style,
  children,
}) {
  const styles = useStyles();
  const { largeText } = useLook();
  const content = (
    <>
      {icon && !largeText && <IconDisc icon={icon} color={color} size={40} />}
      <Column gap="sm" grow>
        <View style={styles.line}>
          <View style={styles.words}>
            <AppText numberOfLines={2}>{title}</AppText>
            {Boolean(detail) && (
              <AppText variant="small" tone={detailTone} numberOfLines={largeText ? undefined : 2}>
                {detail}
              </AppText>
            )}
          </View>
          <View style={styles.figures}>
            <AppText variant="strong" tone={amountTone} tabular>
              {amount}
            </AppText>
            {Boolean(aside) && (
              <AppText variant="caption" tone="faint" tabular>
                {aside}
              </AppText>
            )}
          </View>
        </View>
        {children}
      </Column>
    </>
  );
  return onPress ? (
    <Tappable
      wide
      label={[title, detail, amount, aside].filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, style]}
    >
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 11,
  },
  line: largeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: largeText ? {} : { flex: 1, minWidth: 0 },
  figures: largeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm }
    : { alignItems: 'flex-end', maxWidth: '60%' },
}));

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space } from '../../constants/theme.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { OpeningHeading } from '../basics/Heading.jsx';
import { IconButton } from '../basics/IconButton.jsx';
import { Row } from '../basics/Stack.jsx';
import { revealField } from '../keyboard/revealField.js';
import { useHomeBarRoom } from '../keyboard/useKeyboardCover.js';
import { SetSheetFooter } from './SheetFooter.jsx';

function Body({ title, actions, footer: givenFooter, onClose, full, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = Math.max(useHomeBarRoom(), space.lg);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentFooter, setContentFooter] = useState(null);
  const footer = givenFooter ?? contentFooter;

  const content = (
    <View style={[styles.content, full && styles.fill, { paddingBottom: footer ? footerHeight : paddingBottom }]}>
      <Row style={styles.heading}>
        <OpeningHeading numberOfLines={3} style={styles.fill}>
          {title}
        </OpeningHeading>
        {actions}
        {onClose && (
          <IconButton variant="plain" icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
        )}
      </Row>
      <SetSheetFooter value={setContentFooter}>{children}</SetSheetFooter>
    </View>
  );

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={() => onClose?.()} style={styles.fill}>
      {full ? (
        content
      ) : (
        <BottomSheetScrollView onLayout={revealField} keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

// It stops rendering once closed, so it slides away with its last content, not with none.
export const SheetBody = memo(Body, (_, next) => !next.open);

const useStyles = makeStyles(({ colors, sizes }) => ({
  fill: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  heading: { minHeight: sizes.touch, marginBottom: -space.sm },
  close: { marginRight: -12 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    paddingTop: 12,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
  },
}));

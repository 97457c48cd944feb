import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Circle from 'lucide-react-native/icons/circle';
import { useTranslation } from 'react-i18next';

import { AppText, Chip, ChipRow, Glyph, Rise, Row, Tappable } from '../../../../components/index.js';
import { makeStyles, useLook } from '../../../../hooks/index.js';
import { spansOf } from '../../model/quickAdd/draft/draft.js';
import { FIELD_LOOKS } from './fieldLooks.js';
import { PreviewWell } from './PreviewWell.jsx';
import { useDraftChips } from './useDraftChips.js';

/** The item as it would be saved. A day that only follows from the time or the repeat has nothing to dismiss. */
export function DraftPreview({ understood, assumed, choices, onEdit, onDismiss, onSwitch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useLook();
  const chips = useDraftChips(understood, choices);
  const hint = chips.length === 0 ? t('quickAdd.nudge') : choices.reminderMin.hint;
  const { title, kind } = understood;
  const shownTitle = title || t('quickAdd.noTitle');
  const spoken = (field, value) => t('common.labelledValue', { label: t(`quickAdd.fields.${field}`), value });
  const canDismiss = (chip) =>
    chip.field === 'durationMin' || assumed[chip.field] != null || spansOf(understood, chip).length > 0;

  return (
    <PreviewWell label={t('quickAdd.preview')}>
      <Row wrap gap="none">
        <Tappable
          wide
          label={spoken('title', shownTitle)}
          onPress={() => onEdit({ field: 'title' })}
          style={styles.title}
        >
          <Glyph icon={kind === 'event' ? CalendarClock : Circle} tone="accent" />
          <AppText variant={title ? 'strong' : 'body'} tone={title ? 'text' : 'secondary'} numberOfLines={2}>
            {shownTitle}
          </AppText>
        </Tappable>
        <Chip
          icon={ArrowLeftRight}
          color={colors.accent}
          label={t(`planner.kinds.${kind}`)}
          spokenLabel={t(`quickAdd.switchFrom.${kind}`)}
          onPress={() => onSwitch(kind === 'event' ? 'task' : 'event')}
        />
      </Row>
      <ChipRow>
        {chips.map((chip) => (
          <Rise key={`${chip.field} ${chip.name}`} style={styles.chip}>
            <Chip
              icon={FIELD_LOOKS[chip.field].icon}
              color={chip.color ?? colors.hues[FIELD_LOOKS[chip.field].hue]}
              label={chip.label}
              spokenLabel={spoken(chip.field, chip.label)}
              onPress={() => onEdit(chip)}
              onRemove={canDismiss(chip) ? () => onDismiss(chip) : undefined}
            />
          </Rise>
        ))}
      </ChipRow>
      {hint && (
        <AppText variant="small" tone="secondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </PreviewWell>
  );
}

const useStyles = makeStyles(({ sizes, space, textScale }) => ({
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120 * textScale,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  chip: { maxWidth: '100%' },
  hint: { padding: space.sm },
}));

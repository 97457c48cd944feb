import { useTranslation } from 'react-i18next';

import { AppText, Column, Row, SectionTitle, Tappable } from '../../../components/index.js';
import { makeStyles, useFormats, useScreens } from '../../../hooks/index.js';
import { Thumbnail } from '../../photos/index.js';

/** A few of the year's photos, each leading to its entry. */
export function YearPhotos({ review: { covers } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  if (covers.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle title={t('yearReview.moments')} />
      <Row wrap gap="none" style={styles.wall}>
        {covers.map(({ id, day, thumbnailId }) => (
          <Tappable
            key={id}
            label={t('yearReview.photoFrom', { date: formats.day(day, 'short') })}
            onPress={() => screens.open('EntryEditor', { id })}
            style={[styles.moment, covers.length % 3 !== 0 && covers.length < 5 && styles.half]}
          >
            <Thumbnail mediaId={thumbnailId} style={styles.photo} />
            <AppText variant="caption" tone="secondary" centered>
              {formats.day(day, 'short')}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  wall: { alignItems: 'flex-start', margin: -space.xs },
  moment: { width: '33.33%', gap: space.xs, padding: space.xs },
  half: { width: '50%' },
  photo: { aspectRatio: 1, borderRadius: radius.md },
}));

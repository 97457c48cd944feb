import { useTranslation } from 'react-i18next';

import { Column, Row, SectionTitle, Tappable } from '../../../components/index.js';
import { makeStyles, useFormats, useScreens } from '../../../hooks/index.js';
import { PhotoBadge, Thumbnail } from '../../photos/index.js';

// How many photos stand in each row, by how many there are.
const ROWS = { 1: [1], 2: [2], 3: [1, 2], 4: [1, 3], 5: [2, 3], 6: [1, 3, 2] };

function rowsOf(covers) {
  const left = [...covers];
  return ROWS[covers.length].map((count) => left.splice(0, count));
}

/** A few of the year's photos, each leading to its entry. */
export function YearPhotos({ review: { covers } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (covers.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle title={t('yearReview.moments')} />
      <Column gap="xs" style={styles.wall}>
        {rowsOf(covers).map((row) => (
          <Row key={row[0].id} gap="xs">
            {row.map((cover) => (
              <Moment key={cover.id} cover={cover} aspect={[1.9, 1.25, 1][row.length - 1]} />
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

function Moment({ cover: { id, day, thumbnailId }, aspect }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const date = useFormats().day(day, 'short');
  return (
    <Tappable
      wide
      label={t('photos.fromDay', { day: date })}
      onPress={() => screens.open('EntryEditor', { id })}
      style={styles.moment}
    >
      <Thumbnail mediaId={thumbnailId} style={{ aspectRatio: aspect }}>
        <PhotoBadge text={date} style={styles.date} />
      </Thumbnail>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  wall: { overflow: 'hidden', borderRadius: radius.lg },
  moment: { flex: 1 },
  date: { left: 10, bottom: 10 },
}));

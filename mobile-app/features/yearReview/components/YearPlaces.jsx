import { useTranslation } from 'react-i18next';

import { AppText, Column, Panel, ProgressTrack, Row, SectionTitle } from '../../../components/index.js';
import { usePlaces } from '../../places/index.js';

const PLACES_SHOWN = 5;

export function YearPlaces({ review }) {
  const { t } = useTranslation();
  const places = usePlaces();
  const visited = review.places.filter(({ id }) => places.get(id));
  if (visited.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle title={t('yearReview.places')} detail={t('yearReview.placeCount', { count: visited.length })} />
      <Panel>
        <Column>
          {visited.slice(0, PLACES_SHOWN).map(({ id, count }) => (
            <Column key={id} gap="xs">
              <Row spread wrap gap="xs">
                <AppText numberOfLines={2}>{places.labelOf(id)}</AppText>
                <AppText variant="small" tone="secondary" tabular>
                  {t('journal.count', { count })}
                </AppText>
              </Row>
              <ProgressTrack fraction={count / visited[0].count} label={places.labelOf(id)} />
            </Column>
          ))}
        </Column>
      </Panel>
    </Column>
  );
}

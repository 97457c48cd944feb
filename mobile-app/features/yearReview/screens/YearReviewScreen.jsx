import { keepPreviousData } from '@tanstack/react-query';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BlankSlate,
  Column,
  Ghosts,
  LazyPart,
  Loaded,
  Page,
  PageScroll,
  PeriodPager,
  Rise,
} from '../../../components/index.js';
import { useScreens, useToday, useVaultQuery } from '../../../hooks/index.js';
import { YearSummary } from '../../journalAi/index.js';
import { MoodByMonth } from '../components/MoodByMonth.jsx';
import { YearHabits } from '../components/YearHabits.jsx';
import { YearOfDays } from '../components/YearOfDays.jsx';
import { YearPhotos } from '../components/YearPhotos.jsx';
import { YearPlaces } from '../components/YearPlaces.jsx';
import { YearTotals } from '../components/YearTotals.jsx';
import { loadYearReview } from '../services/index.js';

export function YearReviewScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [year, setYear] = useState(null);
  const query = useVaultQuery(['yearReview', year, today], (vault) => loadYearReview(vault, { year, today }), {
    placeholderData: keepPreviousData,
  });
  return (
    <Page title={t('yearReview.title')}>
      <Loaded query={query} ghost={<Ghosts count={3} cardHeight={180} />}>
        {(review) => (
          <PageScroll>
            {review.years.length > 0 && <YearPager review={review} onChange={setYear} />}
            {review.entries > 0 ? <Review key={review.year} review={review} /> : <NothingYet />}
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}

/** It steps over the years in which nothing was written. */
function YearPager({ review: { year, years }, onChange }) {
  const earlier = years.filter((other) => other < year).at(-1);
  const later = years.find((other) => other > year);
  return (
    <PeriodPager
      unit="year"
      title={String(year)}
      atStart={!earlier}
      atEnd={!later}
      onStep={(step) => onChange(step < 0 ? earlier : later)}
    />
  );
}

function Review({ review }) {
  return (
    <Column gap="lg">
      <Rise>
        <YearTotals review={review} />
      </Rise>
      <YearPhotos review={review} />
      <LazyPart>
        <MoodByMonth review={review} />
        <YearOfDays review={review} />
        <YearPlaces review={review} />
        <YearHabits year={review.year} />
        <YearSummary year={review.year} />
      </LazyPart>
    </Column>
  );
}

function NothingYet() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <BlankSlate
      icon={PartyPopper}
      title={t('yearReview.empty.title')}
      message={t('yearReview.empty.message')}
      action={{ label: t('journal.new'), onPress: () => screens.open('EntryEditor') }}
    />
  );
}

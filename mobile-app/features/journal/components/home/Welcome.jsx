import { memo } from 'react';

import { OnThisDayCard } from './OnThisDayCard.jsx';
import { OtherStarts } from './OtherStarts.jsx';
import { StreakPanel } from './StreakPanel.jsx';

/** What stands above the entries until a search or a filter takes its place. */
export const Welcome = memo(function Welcome({ writtenDays, onShowDay }) {
  return (
    <>
      <StreakPanel writtenDays={writtenDays} onShowDay={onShowDay} />
      <OtherStarts />
      <OnThisDayCard writtenDays={writtenDays} />
    </>
  );
});

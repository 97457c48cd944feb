import { useMemo } from 'react';

import { entryOwner } from '../model/index.js';
import { PhotoAdding } from './PhotoAdding.jsx';
import { PhotoMosaic } from './PhotoMosaic.jsx';
import { PhotoOffer } from './PhotoOffer.jsx';

/** An entry's photos, and the offer of a new one's date and place. Put it in a Column. */
export function EntryPhotos({ adder, entry, onChange }) {
  const owner = useMemo(() => entryOwner(entry.id), [entry.id]);
  const offered = entry.photos.find(({ mediaId }) => mediaId === adder.offered?.mediaId);
  return (
    <>
      {entry.photos.length > 0 && <PhotoMosaic owner={owner} photos={entry.photos} />}
      <PhotoAdding adder={adder} />
      {offered && (
        <PhotoOffer
          key={offered.mediaId}
          photo={offered}
          entry={entry}
          onChange={onChange}
          onDismiss={adder.dismissOffer}
        />
      )}
    </>
  );
}

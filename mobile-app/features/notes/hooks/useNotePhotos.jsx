import { useMemo } from 'react';

import { PhotoAdding, PhotoShelf, usePhotoAdder, usePhotos } from '../../photos/index.js';
import { albumOf } from '../model/index.js';

/** `add()` asks for photos for the open note, and `shelf` shows them. */
export function useNotePhotos(draft) {
  const owner = useMemo(() => albumOf(draft.id), [draft.id]);
  const { data: photos = [] } = usePhotos({ owner });
  const adder = usePhotoAdder(owner, { noteId: draft.id }, draft.whileAttaching);
  const shelf = (
    <>
      {photos.length > 0 && <PhotoShelf owner={owner} photos={photos} />}
      <PhotoAdding adder={adder} />
    </>
  );
  return { add: adder.add, shelf };
}

import { Platform, TextInput } from 'react-native';

import { space } from '../../constants/theme.js';

// Enough for the field's hint or error.
const ROOM_BENEATH = space.xl;

/** A scroll view's `onLayout`: keeps the field being typed in within sight as the keyboard takes room. */
export function revealField({ currentTarget: scroller }) {
  // Android and browsers do this by themselves.
  const field = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
  if (!field || !scroller) return;

  // This never answers for a field that is in some other scroll view.
  field.measureLayout(scroller.getInnerViewRef(), (_left, top, _width, height) =>
    field.measureInWindow((_fieldLeft, fieldY) =>
      scroller.measureInWindow((_frameLeft, frameY, _frameWidth, frameHeight) => {
        const spare = frameHeight - height - ROOM_BENEATH;
        if (spare >= 0 && fieldY - frameY > spare) scroller.scrollTo({ y: top - spare });
      }),
    ),
  );
}

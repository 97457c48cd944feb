import { Platform, TextInput } from 'react-native';

import { space } from '../../constants/theme.js';

// Enough for the field's hint or error.
const ROOM_BENEATH = space.xl;

function scrollToField({ currentTarget: scroller }) {
  const field = TextInput.State.currentlyFocusedInput();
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

/**
 * A scroll view's `onLayout`, which keeps the field being typed in within sight as the keyboard takes room.
 * Android and browsers do that by themselves.
 */
export const revealField = Platform.OS === 'ios' ? scrollToField : undefined;

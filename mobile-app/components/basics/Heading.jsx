import { useEffect, useRef } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import { motion } from '../../constants/motion.js';
import { useIsAwake } from '../../context/PresenceProvider.jsx';
import { AppText } from './AppText.jsx';

/** A heading that screen readers can jump to. Other props are AppText's. */
export function Heading({ level = 2, variant = 'heading', ...props }) {
  return <AppText role="heading" aria-level={level} variant={variant} {...props} />;
}

/** A screen's or a sheet's own heading. A screen reader moves to it whenever that comes to the front. */
export function OpeningHeading(props) {
  const heading = useRef(null);
  const isAwake = useIsAwake();

  useEffect(() => {
    // A browser has no such call.
    if (!isAwake || !AccessibilityInfo.sendAccessibilityEvent) return undefined;
    const timer = setTimeout(() => {
      // A field that took the keyboard has the reader's attention already.
      if (!TextInput.State.currentlyFocusedInput()) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }, motion.openMs);
    return () => clearTimeout(timer);
  }, [isAwake]);

  return <Heading ref={heading} {...props} />;
}

import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';

import { motion } from '../../constants/motion.js';
import { useJoinSheetStack } from '../../context/SheetStackProvider.jsx';
import { SheetFrame } from './SheetFrame.jsx';

/**
 * A sheet over the app, as tall as its content, which scrolls. With `full` it is nearly as tall as
 * the screen and its content fills it, for a map or a long list. A `footer` stays in view at its foot.
 *
 * `onClose` is a request: the sheet stays until `open` is false, and without it cannot be dismissed.
 * Its content mounts afresh on each opening, above the navigators. Keep what is typed in the state
 * of a component inside it: state from outside arrives a render late, and moves the cursor.
 */
export function Sheet({ open: wanted, ...props }) {
  const open = Boolean(wanted);
  const [{ wasOpen, openings, isMounted }, setState] = useState({ wasOpen: open, openings: 0, isMounted: open });
  if (open !== wasOpen) setState({ wasOpen: open, openings: openings + Number(open), isMounted: true });

  useEffect(() => {
    if (open || !isMounted) return undefined;
    const timer = setTimeout(() => setState((state) => ({ ...state, isMounted: false })), motion.closeMs);
    return () => clearTimeout(timer);
  }, [open, isMounted]);

  return isMounted && <Opening key={openings} open={open} {...props} />;
}

function Opening(props) {
  const id = useId();
  const isWaiting = useJoinSheetStack(id, props.open);
  return (
    <Portal>
      <SheetFrame key={id} id={id} isWaiting={isWaiting} {...props} />
    </Portal>
  );
}

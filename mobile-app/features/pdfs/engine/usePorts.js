import { useLayoutEffect, useState } from 'react';

function createSwitchboard(firstProps) {
  let props = firstProps;
  const names = Object.keys(props).filter((name) => typeof props[name] === 'function');
  return {
    ports: Object.fromEntries(names.map((name) => [name, async (...parameters) => props?.[name](...parameters)])),
    connect: (next) => void (props = next),
  };
}

/**
 * A DOM component's function props, which a phone makes anew on every render, as one steady object.
 * They fall silent when it unmounts, as they do when a WebView goes.
 */
export function usePorts(props) {
  const [{ ports, connect }] = useState(() => createSwitchboard(props));
  useLayoutEffect(() => {
    connect(props);
    return () => connect(null);
  });
  return ports;
}

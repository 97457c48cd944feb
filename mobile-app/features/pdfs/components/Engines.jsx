import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InWebView, LazyPart } from '../../../components/index.js';
import { usePdfTools } from '../hooks/usePdfTools.js';
import { readAsset, ReadingEngine, WritingEngine } from './lazyParts.js';

const IDLE_MS = 20_000;
const STALLED_MS = 120_000;

/** Keeps each of the workshop's engines running, out of sight, for as long as it has work. */
export function Engines() {
  const { workshop } = usePdfTools();
  return (
    <>
      <EngineHost queue={workshop.reading} engine={ReadingEngine} />
      <EngineHost queue={workshop.writing} engine={WritingEngine} />
    </>
  );
}

function EngineHost({ queue, engine: Engine }) {
  const [isNeeded, setIsNeeded] = useState(queue.isBusy);
  const [restarts, setRestarts] = useState(0);

  useEffect(() => {
    let timer;
    function watch() {
      clearTimeout(timer);
      if (queue.isBusy()) setIsNeeded(true);
      // A file that sends an engine round in circles must not hold up every other.
      timer = queue.isBusy()
        ? setTimeout(() => setRestarts((count) => count + 1), STALLED_MS)
        : setTimeout(() => {
            queue.dismissEngine();
            setIsNeeded(false);
            setRestarts((count) => count + 1);
          }, IDLE_MS);
    }
    if (queue.isBusy()) watch();
    const stop = queue.subscribe(watch);
    return () => {
      stop();
      clearTimeout(timer);
      queue.dismissEngine();
    };
  }, [queue]);

  if (!isNeeded) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <LazyPart>
        <InWebView key={restarts} page={Engine} readAsset={readAsset} {...queue.ports} />
      </LazyPart>
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that has no size.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

import { useEffect, useState } from 'react';

/** What `ask()` last resolved to. It asks again when `ask` or `revision` changes, and never if there is no `ask`. */
export function useAnswer(ask, revision) {
  const [answer, setAnswer] = useState();
  useEffect(() => {
    let isWanted = true;
    ask?.().then((value) => isWanted && setAnswer(value));
    return () => void (isWanted = false);
  }, [ask, revision]);
  return answer;
}

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, JobProgress, Sheet, SideBySide } from '../../../components/index.js';
import { makeStyles, useAction } from '../../../hooks/index.js';
import { AiAllowance } from './AiAllowance.jsx';

/** Shows what `ai.review` is doing, and then its result, to keep or discard. */
export function AiReviewSheet({ ai }) {
  const { inReview, job, endReview } = ai;
  const isReady = inReview?.result !== undefined;
  return (
    <Sheet open={inReview !== null} title={inReview?.title} onClose={isReady ? endReview : job.cancel}>
      {isReady ? <Result {...inReview} onEnd={endReview} /> : <Thinking job={job} />}
    </Sheet>
  );
}

function Thinking({ job }) {
  const { t } = useTranslation();
  return <JobProgress job={job} label={t('ai.thinking')} />;
}

function Result({ result, render, keepLabel, canKeep = () => true, onKeep, onEnd }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const act = useAction();
  const isKept = useRef(false);

  async function keep() {
    if (isKept.current) return;
    isKept.current = true;
    if ((await act(() => onKeep(result))).ok) onEnd();
    else isKept.current = false;
  }
  return (
    <>
      {render?.(result) ?? (
        <View style={styles.result}>
          <AppText selectable>{result}</AppText>
        </View>
      )}
      <AiAllowance />
      {canKeep(result) ? (
        <SideBySide>
          <ActionButton variant="outline" label={t('ai.discard')} onPress={onEnd} />
          <ActionButton label={keepLabel ?? t('ai.keep')} onPress={keep} />
        </SideBySide>
      ) : (
        <ActionButton label={t('common.done')} onPress={onEnd} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  result: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
}));

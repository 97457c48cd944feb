import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ActionButton, AppText, JobProgress, Row, Sheet } from '../../../components/index.js';
import { makeStyles, useAction, useLook } from '../../../hooks/index.js';
import { AiAllowance } from './AiAllowance.jsx';

/** Shows what `ai.review` is doing, and then its result, to keep or discard. */
export function AiReviewSheet({ ai }) {
  const { inReview, job, endReview } = ai;
  const isReady = inReview?.result !== undefined;
  return (
    <Sheet
      open={inReview !== null}
      title={inReview?.title}
      onClose={isReady ? endReview : job.cancel}
      footer={isReady && <Verdict {...inReview} onEnd={endReview} />}
    >
      {isReady ? <Result {...inReview} /> : <Thinking job={job} />}
    </Sheet>
  );
}

/** One prompt has no progress to show, and a bar that stays at nought looks stuck. */
function Thinking({ job }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  if (job.fraction > 0) return <JobProgress job={job} label={t('ai.thinking')} />;
  return (
    <>
      <Row role="status" gap="md" style={styles.result}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText tone="secondary">{t('ai.thinking')}</AppText>
      </Row>
      <ActionButton variant="plain" compact label={t('common.cancel')} onPress={job.cancel} />
    </>
  );
}

function Result({ result, render }) {
  const styles = useStyles();
  return (
    <>
      {render?.(result) ?? (
        <View style={styles.result}>
          <AppText selectable>{result}</AppText>
        </View>
      )}
      <AiAllowance />
    </>
  );
}

function Verdict({ result, keepLabel, canKeep = () => true, onKeep, onEnd }) {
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

  if (!canKeep(result)) return <ActionButton label={t('common.done')} onPress={onEnd} />;
  return (
    <Row wrap>
      <ActionButton variant="outline" label={t('ai.discard')} onPress={onEnd} style={styles.choice} />
      <ActionButton label={keepLabel} onPress={keep} style={styles.choice} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  result: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
  choice: { flexGrow: 1 },
}));

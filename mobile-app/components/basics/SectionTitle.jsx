import { makeStyles } from '../../context/LookProvider.jsx';
import { ActionButton } from './ActionButton.jsx';
import { AppText } from './AppText.jsx';
import { Heading } from './Heading.jsx';
import { Row } from './Stack.jsx';

/** A heading within a page, with a quiet `detail` and an `action` of `{ label, onPress }`. */
export function SectionTitle({ title, detail, tone, action }) {
  const styles = useStyles();
  return (
    <Row wrap spread gap="none" style={styles.line}>
      <Row wrap style={styles.words}>
        <Heading tone={tone}>{title}</Heading>
        {detail != null && (
          <AppText variant="small" tone="faint" tabular>
            {detail}
          </AppText>
        )}
      </Row>
      {action && <ActionButton variant="plain" compact style={styles.action} {...action} />}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { paddingHorizontal: space.xs },
  words: { flexShrink: 1, alignItems: 'baseline' },
  action: { marginVertical: -10, marginHorizontal: -space.sm, paddingHorizontal: space.sm },
}));

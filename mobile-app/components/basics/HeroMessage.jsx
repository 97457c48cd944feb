import { useLook } from '../../context/LookProvider.jsx';
import { AppText } from './AppText.jsx';
import { Heading } from './Heading.jsx';
import { HeroPanel } from './HeroPanel.jsx';
import { IconDisc } from './IconDisc.jsx';
import { Column } from './Stack.jsx';

/** A hero card that says where things stand: an icon, a `title`, and an optional `lead` above it and `message` below. */
export function HeroMessage({ icon, lead, title, message }) {
  const { colors, largeText } = useLook();
  return (
    <HeroPanel>
      {!largeText && <IconDisc icon={icon} color={colors.onPrimary} size={44} />}
      <Column gap="xs">
        {Boolean(lead) && (
          <AppText variant="label" tone="onPrimary">
            {lead}
          </AppText>
        )}
        <Heading variant="title" tone="onPrimary">
          {title}
        </Heading>
        {Boolean(message) && (
          <AppText variant="small" tone="onPrimary">
            {message}
          </AppText>
        )}
      </Column>
    </HeroPanel>
  );
}

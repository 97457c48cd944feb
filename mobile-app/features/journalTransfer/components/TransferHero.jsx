import { AppText, Glyph, HeroPanel } from '../../../components/index.js';

export function TransferHero({ icon, title, message }) {
  return (
    <HeroPanel>
      <Glyph icon={icon} size={28} tone="onPrimary" />
      <AppText role="heading" aria-level={2} aria-live="polite" variant="title" tone="onPrimary">
        {title}
      </AppText>
      {Boolean(message) && <AppText tone="onPrimary">{message}</AppText>}
    </HeroPanel>
  );
}

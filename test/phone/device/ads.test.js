import { createTranslator } from '../../../mobile-app/i18n/index.js';
import { ads } from '../../../mobile-app/services/device/ads.js';

it.each(['planner', 'journal', 'notes', 'spending', 'pdfs'])('has words for each ad card on %s', (list) => {
  const i18n = createTranslator();
  const cards = ['2027-03-10', '2027-03-11', '2027-03-12'].map((day) => ads.cardFor(list, day));
  expect(cards.filter(({ titleKey, messageKey }) => i18n.exists(titleKey) && i18n.exists(messageKey))).toHaveLength(3);
});

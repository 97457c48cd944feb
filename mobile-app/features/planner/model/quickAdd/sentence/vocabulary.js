// The words around a phrase that tell whether it says when, or is part of the title.

export const wordSet = (text) => new Set(text.trim().split(/\s+/));

/** What may follow a finished phrase. Any other word is likely a noun that the phrase describes. */
export const CONNECTIVES = wordSet(`
  about after again and around as asap at because before beginning between bring but by downtown due during each ending
  every everyday except for from if in inside instead latest maybe near next no on online or outside over please pls re
  regarding remember sharp so starting then this through thru til till to unless until via w when while with without
  today tonight tomorrow tmr tmrw noon midday
  midnight lunchtime early late first all half quarter daily nightly weekly biweekly monthly yearly annually weekdays
  weekends monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat sun
`);

/** After these, a day or a time describes a thing: "the Monday meeting". */
export const DETERMINERS = wordSet('the my our your their some any');

/** After these, a day or a time is only mentioned: "notes from Monday", "move it to 3pm". */
export const MENTIONS = wordSet(`
  about after for from how if last of past re regarding since than through til till to until versus vs whether why
`);

/** What a number before them measures. */
export const UNITS = wordSet(`
  inch inches ft foot feet yard yards mile miles mi mm cm km k meter meters metre metres
  cup cups tsp tbsp teaspoon teaspoons tablespoon tablespoons oz ounce ounces lb lbs pound pounds g kg mg ml l
  liter liters litre litres gallon gallons pint pints quart quarts
  percent degrees mph kph psi bar rpm bpm volts watts amp amps gb tb x times reps sets laps steps points stars pages
  dollars bucks euros quid cents each apiece per people guests off of scale ratio pace
  min mins minute minutes hour hours day days week weeks month months year years
`);

/** What a number after them names. */
export const LABELS = wordSet(`
  apartment apt aisle bay building bus ch chapter chapters channel episode episodes exercises figure
  flat floor gate grade grades highway item items lane level levels line lines model no number p page
  pages part parts platform pp problem problems question questions room rooms route row rows season seat seats section
  sections size sizes slide step steps suite table terminal track unit units v verse verses version volume zone
  age ages pixel rated score scored won lost psalm proverbs genesis exodus isaiah romans corinthians
`);

/** Names that hold a day's name. */
export const SET_PHRASES = [
  "(?:black|good|freaky|casual|tgi) +friday(?:'?s)?",
  '(?:cyber|easter|blue|manic|meatless) +mondays?',
  '(?:taco|fat|shrove|super|giving|ruby|patch) +tuesdays?',
  '(?:ash|sheffield) +wednesday|(?:maundy|throwback) +thursday|(?:palm|easter|bowl|mothering) +sunday',
  'small +business +saturday|wednesday +addams|tuesdays +with +morrie|thursday +murder',
  'sunday +(?:school|roast|times|paper|best|scaries|crossword)',
  '(?:monday|thursday|friday|saturday|sunday) +night +(?:live|lights|fever|football)',
  '(?:usa|psychology) +today|(?:today|tonight|daily) +show|(?:entertainment|us|publishers) +weekly|high +noon',
  '24/7|50/50|20/20',
];

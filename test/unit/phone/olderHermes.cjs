// The command-line Hermes is older than the phones'. It has no Intl, and no \p{…} in a pattern that is
// built as the app runs, so Node tells it the answers that the cases need.
function spellOutProperties(source, characters) {
  let isInClass = false;
  return source.replace(/\\p\{(\w+)\}|\\.|[[\]]/g, (part, property) => {
    if (part.length === 1) isInClass = part === '[';
    if (!property) return part;
    return isInClass ? characters[property] : `[${characters[property]}]`;
  });
}

exports.workRules = ({ cases, oneAndAHalf, characters }) => {
  Intl.NumberFormat = function (locale) {
    this.format = () => oneAndAHalf[locale];
  };
  globalThis.RegExp = new Proxy(RegExp, {
    construct: (Native, [source, flags]) =>
      new Native(typeof source === 'string' ? spellOutProperties(source, characters) : source, flags),
  });
  return require('./workedRules.js').workRules(cases);
};

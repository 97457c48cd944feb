// Day One has had several weather providers, each with codes of its own. The first match wins.
const CONDITIONS = [
  ['storm', /thunder|t-?storm|hurricane|tropical/],
  ['snow', /snow|sleet|flurr|blizzard|wintry|hail/],
  ['drizzle', /drizzle/],
  ['rain', /rain|shower|storm/],
  ['fog', /fog|haz[ey]|mist|smok|dust/],
  ['wind', /wind|breez|blustery/],
  ['partlyCloudy', /partly|scattered|few/],
  ['cloudy', /cloud|overcast/],
  ['clear', /clear|sun|fair|hot/],
];

const BEYOND_ANY_WEATHER_C = 100;

export function weatherOf({ temperatureCelsius, weatherCode = '', conditionsDescription = '' } = {}) {
  const tempC = Math.abs(temperatureCelsius) <= BEYOND_ANY_WEATHER_C ? Math.round(temperatureCelsius * 10) / 10 : null;
  const conditionIn = (words) => CONDITIONS.find(([, pattern]) => pattern.test(words.toLowerCase()))?.[0];
  const condition = conditionIn(weatherCode) ?? conditionIn(conditionsDescription) ?? conditionsDescription;
  return tempC !== null || condition ? { tempC, condition } : null;
}

export function positionOf(location) {
  const isOnEarth = ({ latitude, longitude }) =>
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);
  const spot = [location, location?.region?.center].filter(Boolean).find(isOnEarth);
  return spot ? { lat: spot.latitude, lng: spot.longitude } : null;
}

export function placeOf(location = {}) {
  const name =
    location.userLabel ??
    location.placeName ??
    location.localityName ??
    location.administrativeArea ??
    location.country ??
    '';
  const position = positionOf(location);
  return name || position ? { name, ...position } : null;
}

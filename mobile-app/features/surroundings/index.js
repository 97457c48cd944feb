export { HealthChips } from './components/HealthChips.jsx';
export { WeatherChip } from './components/WeatherChip.jsx';
export { weatherIcon } from './components/weatherIcons.js';
export { useSurroundings } from './hooks/useSurroundings.js';
export { useWeatherText } from './hooks/useWeatherText.js';

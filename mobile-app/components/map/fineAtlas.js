// A default import is read at once. Under a name, this large file waits until a map is close enough to need it.
export { default as fineAtlas } from 'world-atlas/countries-50m.json';

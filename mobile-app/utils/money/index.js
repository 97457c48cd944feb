export * from './currencies.js';
export * from './moneyFormats.js';
export * from './parseAmount.js';

export * from './accounts.js';
export * from './consignment.js';
export * from './inventory.js';
export * from './operations.js';
export * from './register.js';
export * from './sales.js';
export * from './shops.js';

export * from './account';
export * from './diagnostics';
export * from './entitlement';
export * from './limits';
export * from './problem';
export * from './sync';
export { PROTOCOL } from './values';

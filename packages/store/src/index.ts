export * from './migrate';
export * from './records';
export * from './run-ops';

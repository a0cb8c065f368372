export * from './migrate';
export * from './records';
export * from './run-ops';
export * from './content';

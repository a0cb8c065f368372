export * from './account';
export * from './checks';
export * from './common';
export * from './home';
export * from './record';
export * from './setup';
export * from './sync';
export * from './team';

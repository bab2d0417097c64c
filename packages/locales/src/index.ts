export * from './cost-lines';
export * from './formats';
export * from './issues';
export * from './records';
export * from './translate';

export * from './attention';
export * from './costs';
export * from './dates';
export * from './lifecycle';
export * from './money';
export * from './order-changes';
export * from './permissions';
export * from './visits';

export * from './built-in-checklists';
export * from './definitions';
export * from './effects';
export type { Tone } from './fields';
export * from './present';
export * from './values';
export * from './verdicts';

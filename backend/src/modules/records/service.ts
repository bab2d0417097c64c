export { addAnnex } from './annexes';
export { recordRowOf } from './freeze';
export { getRecord } from './read';

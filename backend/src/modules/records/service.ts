export { addAnnex } from './annexes';
export { recordRowOf } from './freeze';
export { getRecord } from './read';
export { recordDocument } from './document';
export { sendRecordPdf } from './pdf';

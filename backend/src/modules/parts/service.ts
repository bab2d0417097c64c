export { addCategories, saveParts } from './bulk';
export { listParts } from './catalogue';
export { allCategories } from './categories';
export { partsUsedOn } from './request-reads';

export { addCategories, saveParts } from './bulk';
export { allCategories } from './categories';
export { partsUsedOn } from './request-reads';
export { moveStock } from './stock';

export { DataList, type ActiveFilter } from './DataList';
export { SearchBox } from './SearchBox';
export type { Column } from './Table';

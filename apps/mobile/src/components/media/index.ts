export { Photo, PhotoRow } from './Photo';
export { PhotoSlots } from './PhotoSlots';
export { StoredImage } from './StoredImage';

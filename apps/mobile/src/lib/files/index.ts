export { keepFile, uploadFiles } from './local-files';
export { openServerFile, printServerFile, shareServerFile } from './server-files';

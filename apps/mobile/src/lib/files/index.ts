export { keepFile, uploadFiles } from './local-files';
export { openServerFile, printServerFile, shareFile, shareServerFile } from './server-files';

import { errorMessages } from './errors';
import { importMessages } from './imports';
import { noticeMessages } from './notices';
import { syncMessages } from './sync';
import { publicPageMessages } from './public-pages';
import { termMessages } from './terms';
import { validationMessages } from './validation';

export const catalogues = [
  errorMessages,
  importMessages,
  noticeMessages,
  syncMessages,
  publicPageMessages,
  termMessages,
  validationMessages,
] as const;

import { commonMessages } from './common';
import { errorMessages } from './errors';
import { importMessages } from './imports';
import { noticeMessages } from './notices';
import { partMessages } from './parts';
import { syncMessages } from './sync';
import { publicPageMessages } from './public-pages';
import { termMessages } from './terms';
import { validationMessages } from './validation';

export const catalogues = [
  commonMessages,
  errorMessages,
  importMessages,
  noticeMessages,
  partMessages,
  syncMessages,
  publicPageMessages,
  termMessages,
  validationMessages,
] as const;

import { alertMessages } from './alerts';
import { commonMessages } from './common';
import { costMessages } from './costs';
import { errorMessages } from './errors';
import { importMessages } from './imports';
import { masterDataMessages } from './master-data';
import { noticeMessages } from './notices';
import { orderListMessages } from './order-lists';
import { orderMessages } from './orders';
import { partMessages } from './parts';
import { settlementMessages } from './settlement';
import { syncMessages } from './sync';
import { publicPageMessages } from './public-pages';
import { taskScreenMessages } from './task-screens';
import { taskTypeMessages } from './task-types';
import { recordMessages } from './records';
import { knowledgeMessages } from './knowledge';
import { settingsMessages } from './settings';
import { shellMessages } from './shell';
import { statisticsMessages } from './statistics';
import { termMessages } from './terms';
import { validationMessages } from './validation';

export const catalogues = [
  alertMessages,
  commonMessages,
  costMessages,
  errorMessages,
  importMessages,
  masterDataMessages,
  noticeMessages,
  orderListMessages,
  orderMessages,
  partMessages,
  settlementMessages,
  syncMessages,
  publicPageMessages,
  taskScreenMessages,
  taskTypeMessages,
  recordMessages,
  knowledgeMessages,
  settingsMessages,
  shellMessages,
  statisticsMessages,
  termMessages,
  validationMessages,
] as const;

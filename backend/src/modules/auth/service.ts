export { accountOf, actorOfToken, startSession } from './sessions';
export { pendingSetupCode } from './setup';
export { limitFailedSignIns } from './codes';

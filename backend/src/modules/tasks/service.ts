export { machineFactsOf } from './facts';
export { finalReportOf } from './reports';
export { sampleReport } from './sample';

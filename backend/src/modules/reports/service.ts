export { findTracked, rateByLink, type Tracked } from './tracking';
export { findReportedMachine, submitReport, type ReportedMachine } from './submit';
export { readReportForm, type ReportForm } from './form';

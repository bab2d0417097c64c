export { chargeIssuedPart, creditReturnedPart } from './store-lines';

export { createOrder } from './create';
export { appendEvent, lockOrder, markChanged, searchWordsOf } from './writes';
export { orderCreated, stepTaken, type OrderActor, type StepTaken } from './hooks';
export { nextNumber, numberOfOrder } from './numbers';
export { matchingOrders, orderNumberIn } from './search';
export { costTotals, eventsForCustomer, readOrder, trackingUrlOf } from './read';
export { mayReach, takeStep } from './steps';
export { fewMachinesOf, machinesVisitedBy, maySeeOrder, visibleOrders } from './visibility';

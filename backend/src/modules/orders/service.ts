export { createOrder, updateOrder } from './create';
export { announceChange, appendEvent, lockOrder, markChanged } from './writes';
export { orderCreated, stepTaken, type OrderActor, type StepTaken } from './hooks';
export { listOrders } from './list';
export { nextNumber } from './numbers';
export { matchingOrders, orderNumberIn } from './search';
export { costTotals, eventsForCustomer, getOrder, readOrder, trackingUrlOf } from './read';
export { mayReach, takeStep } from './steps';
export { maySeeOrder, visibleOrders } from './visibility';

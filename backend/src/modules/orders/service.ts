export { createOrder, updateOrder } from './create';
export { announceChange, appendEvent, lockOrder, markChanged } from './writes';
export { orderCreated, stepTaken, type OrderActor, type StepTaken } from './hooks';
export { listOrders } from './list';
export { nextNumber } from './numbers';
export { orderNumberIn } from './search';
export { eventsForCustomer, getOrder, readOrder, trackingUrlOf } from './read';
export { mayReach, takeStep } from './steps';
export { maySeeOrder, visibleOrders } from './visibility';

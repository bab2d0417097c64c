export { NewOrderScreen as default } from '@/components/orders/new/NewOrderScreen';

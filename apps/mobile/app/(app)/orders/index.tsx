export { OrdersScreen as default } from '@/components/orders/list/OrdersScreen';

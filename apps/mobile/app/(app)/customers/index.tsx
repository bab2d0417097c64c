export { CustomerListScreen as default } from '@/components/customers/CustomerListScreen';

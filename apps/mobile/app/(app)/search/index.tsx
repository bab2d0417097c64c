export { SearchScreen as default } from '@/components/desk/SearchScreen';

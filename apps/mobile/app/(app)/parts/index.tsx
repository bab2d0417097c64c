export { PartsScreen as default } from '@/components/parts/PartsScreen';

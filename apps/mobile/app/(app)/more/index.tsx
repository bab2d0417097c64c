export { MoreMenu as default } from '@/components/navigation/MoreMenu';

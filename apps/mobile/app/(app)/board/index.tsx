export { Board as default } from '@/components/desk/Board';

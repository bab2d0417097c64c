export { RoleHome as default } from '@/components/home/RoleHome';

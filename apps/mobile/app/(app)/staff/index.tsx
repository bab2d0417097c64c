export { StaffListScreen as default } from '@/components/staff/StaffListScreen';

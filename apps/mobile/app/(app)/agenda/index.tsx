export { Agenda as default } from '@/components/desk/Agenda';

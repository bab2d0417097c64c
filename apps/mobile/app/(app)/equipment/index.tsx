export { MachineListScreen as default } from '@/components/equipment/MachineListScreen';

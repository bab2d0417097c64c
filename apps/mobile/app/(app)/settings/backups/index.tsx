export { BackupsScreen as default } from '@/components/settings/BackupsScreen';

export { AppShell as default } from '@/components/navigation/AppShell';

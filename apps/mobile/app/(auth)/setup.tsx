export { Setup as default } from '@/components/auth/Setup';

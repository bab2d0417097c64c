export { DocumentScreen as default } from '@/components/knowledge/DocumentScreen';

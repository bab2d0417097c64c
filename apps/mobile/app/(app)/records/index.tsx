export { RecordListScreen as default } from '@/components/records/RecordListScreen';

export { KnowledgeScreen as default } from '@/components/knowledge/KnowledgeScreen';

export { KnowledgeScreen as default } from '@/features/knowledge/screens/KnowledgeScreen';

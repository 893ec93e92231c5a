export { DataDeletionScreen as default } from '@/components/data-deletion/DataDeletionScreen';

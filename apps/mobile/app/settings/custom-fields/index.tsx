export { CustomFieldsScreen as default } from '@/components/custom-fields/CustomFieldsScreen';

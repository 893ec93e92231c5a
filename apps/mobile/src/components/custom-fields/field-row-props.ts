import type { IconName } from '@/components/ui/AppIcon';
import type { ListRowProps } from '@/components/ui/ListRow';
import { messages } from '@/i18n/messages';
import type {
  CustomFieldDefinition,
  CustomFieldType,
} from '@dockleaf/core/custom-field/custom-field';

const TYPE_ICONS: Record<CustomFieldType, IconName> = {
  text: 'text-outline',
  number: 'calculator-outline',
  yes_no: 'toggle-outline',
  choice: 'list-outline',
};

export function getTypeRowProps(type: CustomFieldType): ListRowProps {
  return { icon: TYPE_ICONS[type], ...messages.customFields.types[type] };
}

export function getFieldRowProps({ name, type, choices }: CustomFieldDefinition): ListRowProps {
  const typeTitle = messages.customFields.types[type].title;
  return {
    icon: TYPE_ICONS[type],
    title: name,
    subtitle: choices ? `${typeTitle}: ${choices.join(' · ')}` : typeTitle,
  };
}

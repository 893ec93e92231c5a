import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { messages } from '@/i18n/messages';
import { PhotoRow } from './PhotoRow';

interface PhotoSectionProps {
  fileNames: string[];
}

export function PhotoSection({ fileNames }: PhotoSectionProps): ReactNode {
  if (fileNames.length === 0) return null;
  return (
    <Section label={messages.photos.title}>
      <PhotoRow fileNames={fileNames} />
    </Section>
  );
}

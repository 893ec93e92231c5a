import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSection } from '@/components/form/FormSection';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoImport } from '@/hooks/use-photo-import';
import { useReactionForm } from '@/hooks/use-reaction-form';
import { messages } from '@/i18n/messages';
import type { EditorSession } from '@/services/editor-service';
import { CustomValueFields } from './CustomValueFields';
import { DurationField } from './DurationField';
import { EditorFooter } from './EditorFooter';
import { EditorTextField } from './EditorTextField';
import { EnvironmentFields } from './EnvironmentFields';
import { ReliefField } from './ReliefField';
import { SeverityField } from './SeverityField';
import { StartTimeField } from './StartTimeField';
import { SymptomField } from './SymptomField';
import { TriggerField } from './TriggerField';
import { UrgentNotice } from './UrgentNotice';

interface ReactionFormProps {
  title: string;
  session: EditorSession;
  focusesDuration: boolean;
}

/** Each field subscribes to its own value, so a keystroke does not render this component. */
export function ReactionForm({ title, session, focusesDuration }: ReactionFormProps): ReactNode {
  const form = useReactionForm(session);
  const photoImport = usePhotoImport(form);
  const { suggestions, customFields } = session;
  return (
    <FormProvider {...form}>
      <ScrollPage
        header={<PageHeader title={title} exitAction="cancel" />}
        footer={<EditorFooter session={session} photoImport={photoImport} />}>
        <StartTimeField />
        <SeverityField />
        <UrgentNotice source="severity" />
        <TriggerField suggestions={suggestions.triggerNames} />
        <SymptomField />
        <UrgentNotice source="symptoms" />
        <DurationField autoFocus={focusesDuration} />
        <ReliefField suggestions={suggestions.medications} />
        <EnvironmentFields locationSuggestions={suggestions.locations} />
        <CustomValueFields customFields={customFields} />
        <PhotoField photoImport={photoImport} />
        <FormSection title={messages.editor.notes}>
          <EditorTextField name="notes" label={messages.editor.notesInput} multiline />
        </FormSection>
      </ScrollPage>
    </FormProvider>
  );
}

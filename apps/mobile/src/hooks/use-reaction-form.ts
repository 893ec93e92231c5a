import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  type FieldPath,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';
import { getReactionFormSchema, type EditorSession } from '@/services/editor-service';
import type { ReactionFormValues } from '@dockleaf/core/reaction/reaction-form';
import { useServices } from './use-services';

export function useReactionForm(session: EditorSession): UseFormReturn<ReactionFormValues> {
  const context = useServices();
  return useForm<ReactionFormValues>({
    defaultValues: session.initialValues,
    // The schema is built for each validation, because it holds the current time.
    resolver: (...resolverArguments) => {
      const schema = getReactionFormSchema(context, session.customFields);
      return zodResolver(schema, undefined, { raw: true })(...resolverArguments);
    },
  });
}

export function useReactionField<Name extends FieldPath<ReactionFormValues>>(
  name: Name,
): UseControllerReturn<ReactionFormValues, Name> {
  return useController<ReactionFormValues, Name>({ name });
}

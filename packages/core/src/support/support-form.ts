export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;
export const MAX_CONTACT_LENGTH = 254;

export type SupportFormErrorCode = 'message_required' | 'message_too_long' | 'contact_too_long';

export interface SupportFormValues {
  message: string;
  contact: string;
  attachDiagnostics: boolean;
}

export const EMPTY_SUPPORT_FORM: SupportFormValues = {
  message: '',
  contact: '',
  attachDiagnostics: false,
};

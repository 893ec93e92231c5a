export const customFieldsMessages = {};

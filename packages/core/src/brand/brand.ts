export const PRODUCT_NAME = 'Dockleaf';

export const DISCLAIMER_LINE = `${PRODUCT_NAME} is not a medical device and does not replace professional medical advice.`;

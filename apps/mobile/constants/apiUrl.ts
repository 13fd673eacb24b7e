/** The web build is served beside the API. A phone build needs the address as a setting. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '/api';

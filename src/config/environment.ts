import Constants from 'expo-constants';

export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

export const APP_VERSION = Constants.expoConfig?.version ?? '';

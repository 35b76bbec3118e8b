import { modelName } from 'expo-device';

export const DEVICE_NAME = modelName ?? 'Phone';

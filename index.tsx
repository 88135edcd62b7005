import { createPlatformServices } from '@/platform/PlatformServices';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

registerApp(createPlatformServices(apiUrl));

import { Asset } from 'expo-asset';

export const DEMO_PHOTO_SIZE = { width: 1200, height: 900 };

const PHOTO_MODULES = {
  dusk: require('./photos/dusk.jpg') as number,
  field: require('./photos/field.jpg') as number,
  lake: require('./photos/lake.jpg') as number,
  sunset: require('./photos/sunset.jpg') as number,
};

export type DemoPhotoName = keyof typeof PHOTO_MODULES;

export async function loadDemoPhoto(name: DemoPhotoName): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(Asset.fromModule(PHOTO_MODULES[name]).uri);
  return new Uint8Array(await response.arrayBuffer());
}

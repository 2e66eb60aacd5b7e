import type { FirebaseOptions } from "firebase/app";

/** The project's settings, which Expo writes into the bundle from the environment or `.env`. */
export function readFirebaseOptions(): FirebaseOptions {
  // Expo replaces only variables that are written out in full.
  const settings = {
    API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
    PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
    APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim(),
  };
  const missing = Object.entries(settings)
    .filter(([, value]) => !value)
    .map(([name]) => `EXPO_PUBLIC_FIREBASE_${name}`);
  if (missing.length > 0) {
    throw new Error(`Not set: ${missing.join(", ")}. Copy .env.example to .env and fill it in.`);
  }
  return { apiKey: settings.API_KEY, projectId: settings.PROJECT_ID, appId: settings.APP_ID };
}

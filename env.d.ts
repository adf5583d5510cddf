/// <reference types="expo/types" />

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    GOOGLE_MAPS_API_KEY?: string;
    GOOGLE_SERVICES_FILE?: string;
  }
}

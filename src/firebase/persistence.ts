import AsyncStorage from "@react-native-async-storage/async-storage";
// eslint-disable-next-line import/named -- only in the SDK's React Native build
import { getReactNativePersistence, type Persistence } from "firebase/auth";

export const persistence: Persistence = getReactNativePersistence(AsyncStorage);

import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './keyValue';

export const secrets: SecretStore = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};

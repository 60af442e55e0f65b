// Random ids. Phones have no `crypto.randomUUID` of their own.
export { randomUUID as newId } from 'expo-crypto';

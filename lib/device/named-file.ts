import { File, type Directory } from 'expo-file-system';

/** `new File(folder, name)` leaves `[`, `]`, `^` and `|` unescaped, and Android's URI parser refuses them. */
export const fileIn = (folder: Directory, name: string): File =>
  new File(folder.uri.replace(/\/?$/, '/') + encodeURIComponent(name));
